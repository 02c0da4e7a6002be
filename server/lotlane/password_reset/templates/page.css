* { box-sizing: border-box; margin: 0; }
body {
  max-width: 440px; margin: auto; padding: 32px 16px; background: #090b0f; color: #f5f7fb;
  font: 500 15px/22px Manrope, system-ui, sans-serif; overflow-wrap: anywhere;
}
header svg { width: 135px; height: 38px; margin: 0 8px 24px; }
main, form { display: grid; gap: 12px; }
main { padding: 24px 20px; border: 1px solid #23272f; border-radius: 20px; background: #14171e; }
h1 { font-size: 24px; font-weight: 800; line-height: 30px; letter-spacing: -0.5px; }
p { color: #b0b7c6; }
.emblem {
  width: 56px; height: 56px; padding: 15px; border-radius: 28px;
  fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
}
.accent { background: #12243b; color: #5cabff; }
.success { background: #102c26; color: #5fe3b0; }
.warning { background: #322611; color: #ffc670; }
.field { display: grid; gap: 6px; }
label, .hint, .error { color: #b0b7c6; font-size: 13px; line-height: 18px; }
label, .error { font-weight: 700; }
.error { color: #ff8a97; }
input {
  width: 100%; min-height: 52px; padding: 0 14px; border: 1px solid #667085; border-radius: 14px;
  background: #0f1116; color: inherit; font: inherit; font-size: 16px;
}
input[readonly] { border-color: #23272f; background: #1e222c; color: #b0b7c6; }
input[aria-invalid] { border-color: #ff8a97; }
:focus-visible { outline: 2px solid #5cabff; outline-offset: 1px; }
.button {
  display: grid; place-items: center; min-height: 56px; margin-top: 8px; padding: 4px 16px; border: 0;
  border-radius: 16px; background: #5cabff; color: #04101f; font: inherit; font-size: 16px; font-weight: 800;
  text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.8; }
