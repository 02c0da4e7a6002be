<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="robots" content="noindex" />
    <title>{{ self.title() }} · Lotlane</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header role="img" aria-label="Lotlane">{% include "logo.svg" %}</header>
    <main>
      <svg class="emblem {% block tone %}{% endblock %}" viewBox="0 0 24 24" aria-hidden="true">
        {% block icon %}{% endblock %}
      </svg>
      <h1>{% block title %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
