{% extends "layout/base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="card empty">
  <h1>{{ title }}</h1>
  <p class="secondary">{{ explanation }}</p>
</section>
{% endblock %}
