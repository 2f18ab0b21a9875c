export async function shareText({ title, text }) {
  if (!navigator.share) return false;
  return navigator.share({ title, text }).then(
    () => true,
    (error) => error.name === 'AbortError',
  );
}

export async function shareFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
