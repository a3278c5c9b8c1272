const POLL_INTERVAL_MS = 10_000;
const COPY_FEEDBACK_MS = 2000;

function enableCopyButton(button) {
  const source = document.querySelector('#copy-source');
  const label = document.querySelector('#copy-label');
  const idleText = label.textContent;

  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(source.textContent);
      label.textContent = 'Copied';
    } catch {
      label.textContent = "Couldn't copy";
    }
    setTimeout(() => (label.textContent = idleText), COPY_FEEDBACK_MS);
  });
}

function isPending(page) {
  return page.querySelector('[data-status="pending"]') !== null;
}

// An unconditional reload would clear the buyer's text selection and screen reader position.
async function reloadOnStatusChange() {
  const response = await fetch(location.href);
  const latestPage = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (response.ok && !isPending(latestPage)) location.reload();
}

document.querySelectorAll('#copy-button').forEach(enableCopyButton);
if (isPending(document)) setInterval(reloadOnStatusChange, POLL_INTERVAL_MS);
