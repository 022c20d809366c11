const REFRESH_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 5;

async function callConsole(path, body) {
  const options = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`/dev/${path}`, options);
  const result = await response.json();
  if (body) document.getElementById('status').textContent = response.ok ? 'Done.' : result.message;
  return result;
}

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

function createMessageElement(message) {
  const article = document.createElement('article');
  article.append(
    createTextElement(
      'b',
      [message.subject ?? message.title, message.to ?? message.userId].filter(Boolean).join(' → '),
    ),
    createTextElement('p', message.text ?? message.body),
  );
  return article;
}

async function refreshPage() {
  const { now } = await callConsole('clock');
  document.getElementById('clock').textContent =
    `${new Date(now).toLocaleString('en-GB', { timeZone: 'Asia/Seoul' })} KST`;

  for (const channel of ['mail', 'sms', 'push']) {
    const { items } = await callConsole(channel);
    const container = document.getElementById(channel);
    // Replacing unchanged content would clear a selection while a code is being copied.
    if (container.dataset.count === String(items.length)) continue;
    container.dataset.count = items.length;
    container.replaceChildren(...items.slice(0, VISIBLE_MESSAGE_COUNT).map(createMessageElement));
  }
}

document.getElementById('advance-clock').addEventListener('click', async () => {
  const { nextMidnight } = await callConsole('clock');
  await callConsole('clock', { now: nextMidnight });
  await refreshPage();
});
document.getElementById('grant-points').addEventListener('submit', async (event) => {
  event.preventDefault();
  await callConsole('points', Object.fromEntries(new FormData(event.target)));
});

setInterval(refreshPage, REFRESH_INTERVAL_MS);
await refreshPage();
