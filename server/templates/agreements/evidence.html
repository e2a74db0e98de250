<section class="card evidence">
  <h2 class="card-heading">{{ page.translate("agreements.page.signature") }}</h2>
  {%- if agreement.signature_id.is_some() %}
  <img class="paper" src="{{ link_path }}/signature" alt="{{ page.translate("agreements.page.signature") }}">
  {%- endif %}
  {%- if let Some(signer_name) = agreement.signer_name %}
  <p><strong><bdi class="user-text">{{ signer_name }}</bdi></strong></p>
  {%- endif %}
</section>

<section class="card evidence">
  <h2 class="card-heading">{{ page.translate("agreements.page.history") }}</h2>
  <ol class="history">
    {%- for event in history.iter() %}
    <li><strong>{{ self.format_event_kind(event) }}</strong> <span class="secondary small">{{ self.format_event_date(event) }} · <bdi dir="ltr">{{ event.time }}</bdi></span></li>
    {%- endfor %}
  </ol>
  {%- if let Some(body_sha256) = agreement.body_sha256 %}
  <p class="secondary small">{{ page.translate("agreements.page.fingerprint") }}<code dir="ltr">{{ body_sha256 }}</code></p>
  {%- endif %}
</section>
