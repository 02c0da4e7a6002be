{% extends "page.html" %}
{% block tone %}success{% endblock %}
{% block icon %}<path d="M4 12l5 5L20 6" />{% endblock %}
{% block title %}{{ text.done_title }}{% endblock %}
{% block content %}
<p>{{ text.done_text }}</p>
<a class="button" href="lotlane://">{{ text.open_app }}</a>
{% endblock %}
