<!doctype html>
<html lang="{{ locale }}">
  <body style="margin: 0; padding: 24px 16px; background: #090b0f; color: #f5f7fb; font: 15px/22px Manrope, Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: auto; padding: 24px; border-radius: 20px; background: #14171e">
      <p style="margin: 0 0 24px; color: #5cabff; font-size: 24px; font-weight: 800">Lotlane</p>
      <p>{{ text.mail_greeting.format(name=name) }}</p>
      <p>{{ text.mail_text }}</p>
      <p style="margin: 24px 0">
        <a href="{{ link }}" style="display: block; padding: 17px; border-radius: 16px; background: #5cabff; color: #04101f; font-weight: 800; text-align: center; text-decoration: none">{{ text.form_title }}</a>
      </p>
      <p style="margin: 0; color: #b0b7c6; font-size: 13px">{{ text.mail_note }}</p>
    </div>
  </body>
</html>
