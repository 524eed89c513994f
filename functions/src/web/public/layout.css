* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 34rem;
  min-height: 100dvh;
  margin: auto;
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem/1.6 Poppins,
    'Noto Sans Bengali',
    'Noto Sans Gurmukhi',
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  overflow: hidden;
  background: var(--header);
  color: var(--on-header);
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 390/200;
}

.heading {
  padding: 24px 24px 52px;
}

.cover + .heading {
  padding-top: 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 12px;
  font-size: 1.375rem;
  font-weight: 600;
}

h1 {
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.5;
  text-wrap: balance;
}

h2 {
  margin-bottom: 4px;
  font-size: 1.0625rem;
  font-weight: 600;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  flex: 1;
  margin-top: -28px;
  padding: 24px 16px 12px;
  border-radius: 28px 28px 0 0;
  background: var(--background);
}

a {
  color: var(--accent);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-bottom: 12px;
}

footer a {
  padding: 12px;
  color: var(--foreground-muted);
  font-size: 0.8125rem;
}

.card {
  padding: 18px 20px;
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--surface);
}

.muted,
.caption {
  color: var(--foreground-muted);
}

.caption {
  font-size: 0.8125rem;
  font-weight: 400;
}

.centered {
  text-align: center;
}

.section-start {
  margin-top: 8px;
}

.invite-code {
  margin: 8px 0 10px;
  padding: 10px 0;
  border-radius: 16px;
  background: var(--surface-inset);
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: 0.14em;
  -webkit-user-select: all;
  user-select: all;
}

.warning {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.8125rem;
}

@media (min-width: 36rem) {
  body {
    min-height: 0;
    padding-top: 32px;
  }

  header {
    border-radius: 28px;
  }

  .heading {
    padding-bottom: 24px;
  }

  main {
    margin-top: 0;
    padding: 16px 0;
  }
}
