{% extends "links/layout.html" %}
{% block document_title %}{{ self.format_title() }} · {{ issuer.name }}{% endblock %}
{% block preview_title %}{{ self.format_title() }} · {{ issuer.name }}{% endblock %}
{% block preview_description %}{{ page.translate("quotations.page.preview") }}{% endblock %}
{% block document_head %}
<link rel="stylesheet" href="{{ page.get_static_url("quotation.css") }}">
{%- endblock %}

{% block content %}
{%- if let Some(notice) = notice %}
<div class="notice {{ notice.tone }}" role="status"><strong>{{ notice.title }}</strong><p>{{ notice.text }}</p></div>
{%- endif %}
<section class="summary-card">
  <p class="eyebrow">{{ self.format_title() }}
    {%- if quotation.revision > 1 %} · {{ page.translate_with("quotations.page.revision", "revision", quotation.revision) }}{% endif -%}
  </p>
  <h1>{{ self.format_recipient() }}</h1>
  {%- if is_open %}
  <p class="secondary">{{ self.format_validity() }}</p>
  {%- endif %}
  <p class="grand-total"><span class="money">{{ self.format_amount(quotation.total) }}</span></p>
</section>
{%- if is_open && form.step != Step::Accept %}
{% include "quotations/message_form.html" %}
{%- else %}
{% include "quotations/payment.html" %}
{% include "quotations/offer.html" %}
{%- if is_open %}
{% include "quotations/accept_form.html" %}
{%- endif %}
<button class="text-button" type="button" data-print hidden>{{ page.translate("links.print") }}</button>
{%- endif %}
{% endblock %}
