import { useState, type ReactElement } from 'react';

export function PinForm(): ReactElement {
  const [message, setMessage] = useState('');

  async function submitPin(formData: FormData): Promise<void> {
    const response = await fetch('/auth', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ pin: formData.get('pin') }),
    });
    setMessage(response.ok ? 'Connected' : (await response.json()).error.message);
  }

  return (
    <form action={submitPin}>
      <h1>Daystrand</h1>
      <label>
        PIN <input name="pin" inputMode="numeric" autoComplete="off" autoFocus />
      </label>
      <button>Connect</button>
      <p role="alert">{message}</p>
    </form>
  );
}
