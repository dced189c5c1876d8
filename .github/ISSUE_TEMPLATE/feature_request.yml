name: Feature request
description: Suggest something that would make a ledger easier to keep
labels: [enhancement]
body:
  - type: markdown
    attributes:
      value: Counterfoil works offline, with no account or server.
  - type: textarea
    id: problem
    attributes:
      label: What are you trying to do?
      description: Say how you do it today, and what gets in the way.
    validations:
      required: true
  - type: textarea
    id: proposal
    attributes:
      label: What would help?
