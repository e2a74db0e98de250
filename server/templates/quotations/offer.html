{%- if !quotation.events.is_empty() %}
<section class="card">
  <h2 class="card-heading">{{ page.translate("quotations.page.events") }}</h2>
  <ol class="events">
    {%- for event in quotation.events.iter() %}
    <li>
      <strong><bdi class="user-text">{{ event.name }}</bdi></strong>
      <p class="secondary small">{{ self.format_event_time(event) }}</p>
      {%- if !event.venue.is_empty() %}
      <p class="secondary small"><bdi class="user-text">{{ event.venue }}</bdi></p>
      {%- endif %}
    </li>
    {%- endfor %}
  </ol>
</section>
{%- endif %}

<section class="card">
  <h2 class="card-heading">{{ page.translate("quotations.page.items") }}</h2>
  <dl class="lines">
    {%- for item in quotation.items.iter() %}
    <div>
      <dt><bdi class="user-text">{{ item.description }}</bdi>
        {%- if item.qty > 1 %}<p class="secondary small"><span class="money">{{ item.qty }} × {{ self.format_amount(item.unit_price) }}</span></p>{% endif %}
        {%- if !item.details.is_empty() %}<p class="secondary small"><bdi class="user-text">{{ item.details }}</bdi></p>{% endif -%}
      </dt>
      {%- let amount = item.qty * item.unit_price %}
      <dd class="money">{{ self.format_amount(amount) }}</dd>
    </div>
    {%- endfor %}
  </dl>
  <dl class="lines totals">
    {%- if quotation.discount > 0 || quotation.tax_basis_points > 0 %}
    <div class="secondary"><dt>{{ page.translate("quotations.page.subtotal") }}</dt><dd class="money">{{ self.format_amount(totals.subtotal) }}</dd></div>
    {%- endif %}
    {%- if quotation.discount > 0 %}
    <div class="secondary"><dt>{{ page.translate("quotations.page.discount") }}</dt><dd class="money">− {{ self.format_amount(quotation.discount) }}</dd></div>
    {%- endif %}
    {%- if quotation.tax_basis_points > 0 %}
    <div class="secondary">
      <dt>{% if quotation.tax_label.is_empty() %}{{ page.translate("quotations.page.tax") }}{% else %}<bdi class="user-text">{{ quotation.tax_label }}</bdi>{% endif %} <span class="money">{{ self.format_tax_rate() }}</span></dt>
      <dd class="money">{{ self.format_amount(totals.tax) }}</dd>
    </div>
    {%- endif %}
    <div class="total"><dt>{{ page.translate("quotations.page.total") }}</dt><dd class="money">{{ self.format_amount(quotation.total) }}</dd></div>
  </dl>
</section>

{%- if !quotation.instalments.is_empty() %}
<section class="card">
  <h2 class="card-heading">{{ page.translate("quotations.page.payments") }}</h2>
  <dl class="lines">
    {%- for instalment in quotation.instalments.iter() %}
    <div>
      <dt>{{ instalment.format_milestone(page.language.clone()) }}
        {%- if let Some(due_date) = self.format_due_date(instalment) %}<p class="secondary small">{{ due_date }}</p>{% endif -%}
      </dt>
      <dd class="money">{{ self.format_amount(instalment.amount) }}</dd>
    </div>
    {%- endfor %}
  </dl>
</section>
{%- endif %}

{%- if !quotation.terms.is_empty() %}
<section class="card">
  <h2 class="card-heading">{{ page.translate("quotations.page.terms") }}</h2>
  <p class="user-text" dir="auto">{{ quotation.terms }}</p>
</section>
{%- endif %}

<p class="secondary small fine-print">
  {%- if let Some(tax_number) = target.payment_details.tax_number %}{{ page.translate("quotations.page.tax_number") }}: <bdi>{{ tax_number }}</bdi><br>{% endif -%}
  {{ page.translate("quotations.page.not_an_invoice") -}}
</p>
