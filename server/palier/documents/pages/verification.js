const input = document.getElementById('file');
const result = document.getElementById('result');
const checksums = [...document.querySelectorAll('[data-sha256]')].map((row) => row.dataset.sha256);

function showResult(outcome) {
  result.className = outcome;
  result.textContent = result.dataset[outcome];
}

async function computeChecksum(file) {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

input.addEventListener('change', async () => {
  const [file] = input.files;
  if (!file) return;
  showResult('checking');
  try {
    showResult(checksums.includes(await computeChecksum(file)) ? 'match' : 'mismatch');
  } catch {
    showResult('failure');
  }
  // Choosing the same path again must recheck it.
  input.value = '';
});
