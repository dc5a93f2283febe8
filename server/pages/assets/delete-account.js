const [ask, confirm, status] = ['#ask', '#confirm', '[role=status]'].map((part) =>
  document.querySelector(part),
);
const installId = crypto.randomUUID();
let who;

/** The page holds its own words, in its own language, as data attributes. */
const say = (what) => (status.textContent = status.dataset[what] ?? status.dataset.failed);

async function call(method, path, body, token) {
  const response = await fetch(`/v1/${path}`, {
    method,
    body: JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      'Accept-Language': document.documentElement.lang,
      'X-Install-Id': installId,
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  if (!response.ok) throw new Error(`refused${response.status}`);
  return response;
}

function onSubmit(form, step) {
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    step(form.querySelector('input').value.trim()).then(say, (error) => say(error.message));
  });
}

onSubmit(ask, async (typed) => {
  who = typed.includes('@') ? { email: typed } : { phone: typed };
  await call('POST', 'auth/code', who);
  confirm.hidden = false;
  confirm.querySelector('input').focus();
  return 'sent';
});

onSubmit(confirm, async (code) => {
  const { token } = await (await call('POST', 'auth/session', { ...who, code })).json();
  await call('DELETE', 'me', undefined, token);
  ask.hidden = confirm.hidden = true;
  return 'deleted';
});
