@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/assets/inter.woff2') format('woff2');
}

:root {
  --background: #06070a;
  --surface: #12141b;
  --border: rgb(255 255 255 / 7%);
  --text: #f2f3f7;
  --secondary-text: #9da2b2;
  --text-on-accent: #0a0f2b;
  --accent-rgb: 143 164 255;
}
.tone-accent {
  --tone-rgb: var(--accent-rgb);
}
.tone-success {
  --tone-rgb: 69 217 138;
}
.tone-warning {
  --tone-rgb: 255 196 90;
}
.tone-danger {
  --tone-rgb: 255 115 115;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  min-height: 100svh;
  margin: auto;
  padding: 20px 20px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  margin-bottom: 28px;
  color: rgb(var(--accent-rgb));
  font-weight: 600;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  margin: 20px 4px 8px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 600;
}
.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.summary {
  margin-top: 20px;
}
.note {
  margin-top: 16px;
  color: var(--secondary-text);
}

.product {
  display: block;
  color: var(--secondary-text);
  font-size: 1rem;
  font-weight: 400;
}
.price {
  font-size: min(3rem, 12.5vw);
  line-height: 1.35;
  letter-spacing: -0.03em;
}
.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  margin-top: 8px;
  padding: 6px 12px;
  border-radius: 999px;
  background: rgb(var(--tone-rgb) / 14%);
  color: rgb(var(--tone-rgb));
  font-size: 0.8125rem;
  font-weight: 600;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}
.operator-text {
  white-space: pre-line;
}
.payment-ref,
.purchase-code {
  font-weight: 700;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}
.payment-ref {
  font-size: 2rem;
  letter-spacing: 0.05em;
}
.purchase-code {
  padding-block: 8px;
  font-size: min(1.5rem, 5.6vw);
  text-wrap: balance;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  background: rgb(var(--accent-rgb) / 14%);
  color: rgb(var(--accent-rgb));
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button.primary {
  margin-top: 32px;
  background: rgb(var(--accent-rgb));
  color: var(--text-on-accent);
}

.error {
  margin-block: auto;
  padding-bottom: 32px;
  text-align: center;
  text-wrap: balance;
}
.illustration {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin: 48px auto 72px;
  border: 1px solid rgb(var(--tone-rgb) / 30%);
  border-radius: 50%;
  background: rgb(var(--tone-rgb) / 16%);
  box-shadow:
    0 0 0 24px rgb(var(--tone-rgb) / 6%),
    0 0 0 48px rgb(var(--tone-rgb) / 5%);
  color: rgb(var(--tone-rgb));
  font-size: 36px;
}
