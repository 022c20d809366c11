<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cheerline dev console</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 720px;
        margin: 24px auto;
        padding: 0 16px;
        background: #fafafa;
        color: #18181b;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      section {
        margin: 16px 0;
        padding: 16px;
        border: 1px solid #e4e4e7;
        border-radius: 16px;
        background: #fff;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 17px;
      }
      form {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
      }
      input,
      button {
        padding: 10px 12px;
        border: 1px solid #e4e4e7;
        border-radius: 12px;
        font: inherit;
      }
      button {
        border: 0;
        background: #d0145a;
        color: #fff;
        font-weight: 700;
        cursor: pointer;
      }
      article {
        padding: 8px 0;
        border-top: 1px solid #e4e4e7;
        overflow-wrap: anywhere;
      }
      article p {
        margin: 0;
        color: #63636b;
        white-space: pre-wrap;
      }
      .messages {
        max-height: 280px;
        overflow-y: auto;
      }
      .messages:empty::before {
        content: 'Nothing sent yet.';
        color: #63636b;
      }
    </style>
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <h1>Cheerline dev console</h1>
    <p>
      Sign in to the app with any address and read the code below. The sample data includes
      <b>fan@cheerline.test</b> and <b>operator@cheerline.test</b>.
    </p>
    <p id="status" role="status"></p>
    <section>
      <h2>Mail</h2>
      <div id="mail" class="messages"></div>
    </section>
    <section>
      <h2>Clock</h2>
      <p id="clock"></p>
      <button id="advance-clock">Jump past midnight KST</button>
    </section>
    <section>
      <h2>Points</h2>
      <form id="grant-points">
        <input name="email" aria-label="E-mail" value="fan@cheerline.test" />
        <input name="points" aria-label="Points" value="1,000" size="9" />
        <button>Give points</button>
      </form>
    </section>
    <section>
      <h2>SMS</h2>
      <div id="sms" class="messages"></div>
    </section>
    <section>
      <h2>Push</h2>
      <div id="push" class="messages"></div>
    </section>
  </body>
</html>
