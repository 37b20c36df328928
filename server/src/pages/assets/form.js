const TIMEOUT_MS = 20_000;
const UNREACHABLE = { message: 'The server did not answer. Check your signal and try again.' };

const byId = (id) => document.getElementById(id);

function clearErrors(form) {
  for (const alert of form.querySelectorAll('[role=alert]')) alert.hidden = true;
  for (const input of form.querySelectorAll('input')) input.removeAttribute('aria-invalid');
}

function showError(form, { field, message }) {
  const input = field && form.elements.namedItem(field);
  const alert = byId(input ? `${input.id}-error` : 'form-error');
  alert.textContent = message;
  alert.hidden = false;
  input?.setAttribute('aria-invalid', 'true');
  input?.focus();
}

/** A mailed link carries its token in the fragment; a sign-in page, its request in the query. */
function proofFromAddress(form) {
  if (form.elements.namedItem('email')) return { oauth_query: location.search.slice(1) };
  return { token: new URLSearchParams(location.hash.slice(1)).get('token') ?? '' };
}

async function post(form) {
  try {
    const reply = await fetch(form.action, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Accept: 'application/json' },
      body: JSON.stringify({
        ...Object.fromEntries(new FormData(form)),
        ...proofFromAddress(form),
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return await reply.json();
  } catch {
    return { error: UNREACHABLE };
  }
}

function enhance(form) {
  const submit = form.querySelector('[type=submit]');
  submit.disabled = false;

  form.addEventListener('input', () => clearErrors(form));
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    clearErrors(form);
    submit.disabled = true;
    const { url, error } = await post(form);
    submit.disabled = false;
    if (error) return showError(form, error);
    form.hidden = true;
    byId('done').hidden = false;
    if (!url) return;
    // Some phone browsers open an app only from a tap, so the same address is offered as a link.
    byId('continue').href = url;
    location.replace(url);
  });

  byId('reveal')?.addEventListener('click', () => {
    const wasHidden = byId('password').type === 'password';
    byId('password').type = wasHidden ? 'text' : 'password';
    byId('reveal').textContent = wasHidden ? 'Hide' : 'Show';
  });
}

document.querySelectorAll('form').forEach(enhance);
for (const link of document.querySelectorAll('[data-keeps-token]')) link.hash = location.hash;
