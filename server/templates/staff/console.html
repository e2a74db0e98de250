{% extends "layout/base.html" %}
{% block head %}<link rel="stylesheet" href="{{ page.get_static_url("staff.css") }}">{% endblock %}
{% block body_class %}console{% endblock %}
{% block header %}
<header class="sidebar">
  <span class="brand"><img src="{{ page.get_static_url("icon.svg") }}" alt="" width="28" height="28">Lamha staff</span>
  <nav aria-label="Console">
    {%- for link in console.links %}
    <a href="{{ link.url }}"{% if link.is_current %} aria-current="page"{% endif %}>{{ link.label }}{% if link.count > 0 %}<span class="count">{{ link.count }}</span>{% endif %}</a>
    {%- endfor %}
  </nav>
  <form method="post" action="/staff/sign-out" class="row spread small">
    {% include "staff/csrf.html" %}
    <span>{{ console.staff.name }}</span>
    <button class="sign-out">Sign out</button>
  </form>
</header>
{% endblock %}
{% block footer %}{% endblock %}
