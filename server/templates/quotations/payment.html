{%- if let Some(payment) = payment %}
<section class="card">
  <h2 class="card-heading">{{ page.translate("quotations.payment.title") }}</h2>
  {%- for (label, value) in payment.details %}
  <div class="row spread">
    <p><span class="secondary small">{{ label }}</span><br><strong><bdi class="user-text">{{ value }}</bdi></strong></p>
    <button class="text-button" type="button" data-copy="{{ value }}" data-copied-label="{{ page.translate("links.copied") }}" hidden>{{ page.translate("links.copy") }}</button>
  </div>
  {%- endfor %}
  {%- if let Some(upi_url) = payment.upi_url %}
  <a class="button primary" href="{{ upi_url }}">{{ page.translate_with("quotations.payment.pay_by_upi", "amount", crate::features::links::isolate_text(&payment.first_amount.to_string())) }}</a>
  {%- endif %}
  <p class="secondary small">{{ page.translate("quotations.payment.caution") }}</p>
</section>
{%- endif %}
