<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Turnabout developer tools</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="brand">Turnabout</p>
        <h1>Developer tools</h1>
        <p>Only this computer can open this page. A release does not have it.</p>
      </div>
      <a class="button primary" href="/" target="_blank">Open the app</a>
    </header>

    <main>
      <p id="offline" class="problem" role="alert" hidden>
        The server is not answering. This page catches up when it is back.
      </p>

      <section id="samples" aria-labelledby="samples-title" hidden>
        <h2 id="samples-title">Sample account</h2>
        <p>
          <span id="sample-name"></span> starts in the middle of nine swaps. Sign in with this
          address to look round, or with any other to start afresh. The sample developers answer
          within seconds.
        </p>
        <div class="reading">
          <strong id="sample-email"></strong>
          <button id="copy-sample" class="button" aria-describedby="sample-email">Copy</button>
        </div>
      </section>

      <section aria-labelledby="codes-title">
        <h2 id="codes-title">Sign-in codes</h2>
        <p>No mail or text message leaves this computer. The newest codes land here.</p>
        <ul id="codes" aria-live="polite"></ul>
        <p id="no-codes" class="empty" hidden>
          No codes yet. Sign in to the app with any address, such as you@example.com.
        </p>
      </section>

      <section aria-labelledby="clock-title">
        <h2 id="clock-title">Server clock</h2>
        <p>Live a 14-day swap in minutes. The clock only moves forward, and a restart keeps it.</p>
        <div class="reading">
          <time id="now">&nbsp;</time>
          <span id="lead" class="tag">Real time</span>
        </div>
        <fieldset id="moves" aria-label="Move the clock forward">
          <button class="button" value="1">+ 1 hour</button>
          <button class="button" value="6">+ 6 hours</button>
          <button class="button" value="24">+ 1 day</button>
          <button class="button" value="48">+ 2 days</button>
          <button class="button" value="168">+ 7 days</button>
        </fieldset>
        <p id="move-failed" class="problem" role="alert" hidden></p>
      </section>

      <section aria-labelledby="receipts-title">
        <h2 id="receipts-title">Boost receipts</h2>
        <p>The app’s test payment sheet gets its receipts here. No money moves.</p>
        <p id="no-apps" class="empty" hidden>
          Open the app in this browser, sign in and add an app. It then shows here.
        </p>
        <fieldset id="order" aria-label="Make a receipt" hidden>
          <select id="receipt-app" aria-label="App"></select>
          <button class="button" value="paid">Paid receipt</button>
          <button class="button" value="declined">Declined receipt</button>
        </fieldset>
        <div id="receipt" class="reading" hidden>
          <p id="receipt-text" class="empty address"></p>
          <button id="send-receipt" class="button">Send to the server</button>
        </div>
        <p id="receipt-result" role="status"></p>
      </section>
    </main>

    <template id="code-row">
      <li>
        <span class="address"></span>
        <code></code>
        <button class="button">Copy</button>
      </li>
    </template>
  </body>
</html>
