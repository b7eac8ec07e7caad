import type { FastifyReply } from 'fastify';

const PAGES = {
  question: {
    status: 200,
    title: 'Stop these emails?',
    content: `<p>Turnabout will no longer email you about requests, rejections and nudges that you
      miss. Sign-in codes will still come.</p>
      <form method="post"><button>Stop the emails</button></form>`,
  },
  stopped: {
    status: 200,
    title: 'The emails have stopped',
    content: '<p>You can switch them on again in Turnabout, under Settings.</p>',
  },
  broken: {
    status: 404,
    title: 'This link doesn’t work',
    content: `<p>Part of it may be missing. Copy the whole link from the email, or switch the emails
      off in Turnabout, under Settings.</p>`,
  },
};

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'";

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --text: #10141b; --soft: #565f6e; --accent: #3b5be8 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e1116; --text: #f2f4f8; --soft: #a9b1bf; --accent: #8ea2ff }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif }
  main { max-width: 26rem; margin: auto; padding: 15vh 24px 24px }
  header { color: var(--accent); font-size: 1.125rem; font-weight: 700 }
  h1 { margin: 24px 0 8px; font-size: 1.75rem; line-height: 1.2 }
  p { margin: 0 0 24px; color: var(--soft) }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 12px; cursor: pointer;
    background: var(--accent); color: var(--page); font: inherit; font-weight: 600 }`;

/** Plain HTML, so that it works with no sign-in, no script and no web build. */
export function stopPage(reply: FastifyReply, name: keyof typeof PAGES): string {
  const { status, title, content } = PAGES[name];
  void reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY);
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Turnabout</title>
<style>${STYLE}</style>
<main><header>Turnabout</header><h1>${title}</h1>${content}</main>
</html>`;
}
