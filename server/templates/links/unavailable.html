{% extends "layout/base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ page.get_static_url("links.css") }}">
{%- endblock %}
{% block content %}
<section class="card empty">
  <svg class="emblem" viewBox="-18 -18 60 60" aria-hidden="true"><path d="M9 17H7A5 5 0 0 1 7 7m8 0h2a5 5 0 0 1 4 8M8 12h4M3 3l18 18"/></svg>
  <h1>{{ title }}</h1>
  <p class="secondary">{{ explanation }}</p>
</section>
{% endblock %}
