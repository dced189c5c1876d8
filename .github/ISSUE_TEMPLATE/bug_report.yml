name: Bug report
description: Something in Counterfoil doesn't work as it should
labels: [bug]
body:
  - type: markdown
    attributes:
      value: Others can read this report. Don't attach a real ledger, backup or bank statement, and hide names and amounts in screenshots.
  - type: textarea
    id: steps
    attributes:
      label: What did you do?
      description: List the steps. For a wrong balance or a failed import, include a few made-up rows that show it.
    validations:
      required: true
  - type: textarea
    id: result
    attributes:
      label: What happened, and what did you expect?
    validations:
      required: true
  - type: input
    id: app-version
    attributes:
      label: Counterfoil version
      description: Settings shows it.
    validations:
      required: true
  - type: input
    id: device
    attributes:
      label: Device, system version and region
      placeholder: Pixel 8, Android 16, India
    validations:
      required: true
  - type: input
    id: receiving-app
    attributes:
      label: For an export, which app did you send it with?
