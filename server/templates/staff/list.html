{% extends "staff/console.html" %}
{% block title %}{{ list.title }}{% endblock %}
{% block content %}
<h1>{{ list.title }}</h1>
{% if !list.filters.is_empty() %}
<nav class="filters row wrap" aria-label="Status">
  {%- for link in list.filters %}
  <a href="{{ link.url }}"{% if link.is_current %} aria-current="true"{% endif %}>{{ link.label }}</a>
  {%- endfor %}
</nav>
{% endif %}
{% if let Some(search_text) = list.search_text %}
<form role="search" class="row">
  <input type="search" name="text" value="{{ search_text }}" maxlength="120" aria-label="Name, phone number, e-mail address or id" dir="auto">
  <button class="button primary">Search</button>
</form>
{% endif %}
{% if list.rows.items.is_empty() %}
<section class="card empty"><p class="secondary">{{ list.empty_text }}</p></section>
{% else %}
<ul class="rows">
  {%- for row in list.rows.items %}
  <li><a href="{{ row.url }}">
    <span class="row-text"><strong><bdi>{{ row.title }}</bdi></strong><span class="secondary small"><bdi>{{ row.subtitle }}</bdi></span></span>
    <span class="pill info">{{ row.label }}</span>
    <time class="secondary small" datetime="{{ row.time.to_rfc3339() }}" title="{{ row.time.format("%F %T UTC") }}">{{ console.format_age(row.time) }}</time>
  </a></li>
  {%- endfor %}
</ul>
{% endif %}
{% if let Some(url) = list.build_next_url() %}<a class="button" href="{{ url }}">Next page</a>{% endif %}
{% endblock %}
