<!doctype html>
<html lang="{{ page.language.as_str() }}" dir="{{ page.get_direction() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="{% block robots %}noindex{% endblock %}">
<title>{% block title %}{% endblock %} · {{ page.translate("layout.brand") }}</title>
<link rel="icon" href="{{ page.get_static_url("icon.svg") }}">
<link rel="stylesheet" href="{{ page.get_static_url("base.css") }}">
{%- block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
{%- block header %}
<header class="site-header">
  <span class="brand"><img src="{{ page.get_static_url("icon.svg") }}" alt="" width="28" height="28">{{ page.translate("layout.brand") }}</span>
  {% include "layout/languages.html" %}
</header>
{%- endblock %}
<main class="stack">
{%- block content %}{% endblock %}
</main>
{%- block footer %}
<footer class="site-footer">
  <a href="{{ page.localize_path("/legal/terms") }}">{{ page.translate("legal.terms.title") }}</a>
  <a href="{{ page.localize_path("/legal/privacy") }}">{{ page.translate("legal.privacy.title") }}</a>
</footer>
{%- endblock %}
</body>
</html>
