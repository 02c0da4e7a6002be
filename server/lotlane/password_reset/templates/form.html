{% extends "page.html" %}
{% block tone %}accent{% endblock %}
{% block icon %}<rect x="4" y="11" width="16" height="10" rx="2" /><path d="M8 11V7a4 4 0 0 1 8 0v4" />{% endblock %}
{% block title %}{{ text.form_title }}{% endblock %}
{% block content %}
<p>{{ text.form_text }}</p>
<form method="post" action="reset-password">
  <input type="hidden" name="token" value="{{ token }}" />
  <input type="hidden" name="lang" value="{{ locale }}" />
  <div class="field">
    <label for="email">{{ text.email_label }}</label>
    <input id="email" value="{{ email }}" autocomplete="username" readonly />
  </div>
  {% for field in ["password", "confirmation"] %}
  <div class="field">
    <label for="{{ field }}">{{ text[field ~ "_label"] }}</label>
    <input
      id="{{ field }}" name="{{ field }}" type="password" autocomplete="new-password" required minlength="8"
      aria-describedby="{{ field }}-note" {% if field == invalid_field %}aria-invalid="true"{% endif %}
    />
    {% if field == invalid_field %}
    <p id="{{ field }}-note" class="error" role="alert">{{ text[field ~ "_error"] }}</p>
    {% elif field == "password" %}
    <p id="password-note" class="hint">{{ text.password_hint }}</p>
    {% endif %}
  </div>
  {% endfor %}
  <button class="button">{{ text.submit }}</button>
</form>
{% endblock %}
