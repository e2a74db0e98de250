{% extends "layout/base.html" %}
{% block robots %}index{% endblock %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<h1>{{ title }}</h1>
{% for section in sections %}
<section class="card">
  <h2>{{ section.heading }}</h2>
  <p>{{ section.text }}</p>
</section>
{% endfor %}
<a class="button" href="{{ page.localize_path("/delete-account") }}">{{ page.translate("deletion.title") }}</a>
{% endblock %}
