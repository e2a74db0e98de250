{% extends "layout/base.html" %}
{#- A chat app shows the title and preview_description to everyone in a group, so neither holds a price. #}
{% block title %}{% block document_title %}{% endblock %}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ page.get_static_url("links.css") }}">
<script defer src="{{ page.get_static_url("links.js") }}"></script>
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ issuer.name }}">
<meta property="og:title" content="{% block preview_title %}{% endblock %}">
<meta property="og:description" content="{% block preview_description %}{% endblock %}">
{%- if let Some(logo_url) = issuer.logo_url %}
<meta property="og:image" content="{{ logo_url }}">
{%- endif %}
{%- block document_head %}{% endblock %}
{%- endblock %}
{% block body_class %}link-page{% endblock %}
{% block header %}{% include "links/header.html" %}{% endblock %}
