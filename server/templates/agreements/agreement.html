{% extends "links/layout.html" %}
{% import "layout/fields.html" as fields %}
{% block document_title %}{{ page.translate("agreements.page.title") }} · {{ issuer.name }}{% endblock %}
{% block preview_title %}{{ page.translate("agreements.page.title") }} · {{ issuer.name }}{% endblock %}
{% block preview_description %}{{ page.translate("agreements.page.preview") }}{% endblock %}
{% block document_head %}
<link rel="stylesheet" href="{{ page.get_static_url("agreement.css") }}">
<script defer src="{{ page.get_static_url("signature.js") }}"></script>
{%- endblock %}

{% block content %}
{%- let is_signed = agreement.status == AgreementStatus::Signed %}
{%- if is_signed %}
<div class="notice success no-print" role="status"><strong>{{ page.translate("agreements.page.signed_title") }}</strong><p>{{ page.translate("agreements.page.signed_text") }}</p></div>
{%- endif %}
<section class="summary-card">
  <p class="eyebrow">{% if is_signed %}{{ page.translate("agreements.page.signed_copy") }}{% else %}{{ page.translate("agreements.page.awaiting") }}{% endif %}</p>
  <h1><bdi class="user-text">{{ agreement.title }}</bdi></h1>
  <p class="secondary">{{ self.format_recipient() }}</p>
</section>

<article class="card clauses" lang="{{ agreement.language.as_str() }}" dir="{% if agreement.language == crate::domain::Language::Ur %}rtl{% else %}ltr{% endif %}">
  {%- for clause in clauses %}
  <section>
    {%- if let Some(heading) = clause.heading %}<h2 class="user-text">{{ heading }}</h2>{% endif -%}
    <p class="user-text">{{ clause.text }}</p>
  </section>
  {%- endfor %}
</article>

{%- if is_signed %}
{% include "agreements/evidence.html" %}
{%- else %}
<form class="card no-print" id="sign" method="post" action="{{ page.localize_path(link_path) }}#sign">
  <h2>{{ page.translate("agreements.form.title") }}</h2>
  {{ fields::error_summary() }}
  {{ fields::input("name", "agreements.form.name", form.name, "dir=\"auto\" autocomplete=\"name\" required") }}
  <div class="field">
    <div class="row spread">
      <span id="pad-label">{{ page.translate("agreements.form.signature") }}</span>
      <button class="text-button" id="clear" type="button" hidden>{{ page.translate("agreements.form.clear") }}</button>
    </div>
    <canvas class="paper" id="pad" width="900" height="480" role="img" aria-labelledby="pad-label"></canvas>
    <input type="hidden" name="signature" value="{{ form.signature }}">
    <noscript><p class="notice warning">{{ page.translate("agreements.form.needs_script") }}</p></noscript>
    {{ fields::error_message("signature") }}
  </div>
  <p class="secondary small">{{ page.translate("agreements.form.consent") }}</p>
  <button class="button primary">{{ page.translate("agreements.form.submit") }}</button>
</form>
{%- endif %}
<button class="text-button" type="button" data-print hidden>{{ page.translate("links.print") }}</button>
{% endblock %}
