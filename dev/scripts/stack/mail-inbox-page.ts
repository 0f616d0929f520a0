export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export function renderInboxPage(messages: InboxMessage[]): string {
  const articles = messages.map(
    ({ to, subject, text, receivedAt }) => `<article>
      <h2>${escapeHtml(subject)}</h2>
      <small>To ${escapeHtml(to)} at ${new Date(receivedAt).toLocaleTimeString()}</small>
      <p>${escapeHtml(text)}</p>
    </article>`,
  );
  return `<!doctype html>
    <title>Tallypaw local inbox</title>
    <meta http-equiv="refresh" content="5">
    <style>
      body { max-width: 40rem; margin: 2rem auto; font-family: system-ui; background: #f2f2f7 }
      article { margin: 1rem 0; padding: 0.5rem 1.25rem; border-radius: 1rem; background: white }
      p { white-space: pre-wrap }
    </style>
    <h1>Local inbox</h1>
    ${articles.join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}
