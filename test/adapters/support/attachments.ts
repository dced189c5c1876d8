export function buildAttachment(name) {
  return {path: `/cache/exports/${name}`, name, mimeType: 'text/csv'};
}
