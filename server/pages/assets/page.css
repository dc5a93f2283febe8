:root {
  color-scheme: light dark;
  --paper: #f2efe9;
  --card: #ffffff;
  --ink: #0f172a;
  --accent-ink: #c2410c;
  --link: #1d4ed8;
  --outline: #64748b;
  --critical: #9f1239;
  --critical-fill: #ffe4e6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --paper: #0b1120;
    --card: #1a2336;
    --ink: #f2efe9;
    --accent-ink: #fdba74;
    --link: #93c5fd;
    --outline: #7c8ba1;
    --critical: #fda4af;
    --critical-fill: #4c1222;
  }
}

body {
  max-width: 40rem;
  margin: auto;
  padding: 24px 16px;
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  color: var(--ink);
  background: var(--paper);
}

header {
  font-weight: 600;
  color: var(--accent-ink);
}

h1 {
  margin: 4px 0 16px;
  font:
    bold 2rem/1.25 'Playfair Display',
    Georgia,
    serif;
  overflow-wrap: anywhere;
}

h2 {
  margin: 24px 0 0;
  font-size: 1.25rem;
}

p,
li {
  margin: 8px 0;
}

a {
  color: var(--link);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 24px;
  line-height: 48px;
}

form {
  margin: 16px 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

input,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  font: inherit;
  color: inherit;
  background: none;
}

.button {
  display: block;
  margin: 16px 0;
  border-radius: 12px;
  line-height: 48px;
  text-align: center;
  text-decoration: none;
}

button,
.button {
  border: 0;
  font-weight: 600;
  color: #0f172a;
  background: #f97316;
  cursor: pointer;
}

#confirm button {
  color: var(--critical);
  background: var(--critical-fill);
}

[role='status'] {
  font-weight: 600;
}
