{% extends "page.html" %}
{% block tone %}warning{% endblock %}
{% block icon %}<circle cx="12" cy="12" r="10" /><path d="M12 6v6l4 2" />{% endblock %}
{% block title %}{{ text.expired_title }}{% endblock %}
{% block content %}
<p>{{ text.expired_text }}</p>
<a class="button" href="lotlane://">{{ text.open_app }}</a>
{% endblock %}
