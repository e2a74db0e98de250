{% extends "staff/console.html" %}
{% block title %}Verification{% endblock %}
{% block content %}
<h1>{% if request.kind == VerificationKind::Identity %}Identity{% else %}Studio{% endif %} documents</h1>
<div class="columns">
  <section class="card">
    <p class="secondary small">Submitted {{ console.format_age(request.submitted_at) }}. Each view of a document is logged.</p>
    {% if let Some(name) = request.previous_name %}
    <p class="notice warning">This profile was verified as “<bdi>{{ name }}</bdi>”, and has been renamed.</p>
    {% endif %}
    {% for document_id in request.document_ids %}
    <img class="document" src="/staff/verifications/{{ request.id }}/documents/{{ document_id }}" alt="Document {{ loop.index }}">
    {% else %}
    <p class="secondary">No documents are stored. They are deleted 30 days after a decision.</p>
    {% endfor %}
  </section>
  <div class="stack">
    {% include "staff/user_card.html" %}
    <form method="post" class="card">
      {% include "staff/csrf.html" %}
      <p class="secondary">Approve if the document is readable and current, and it belongs to this profile.</p>
      <button class="button primary" name="decision" value="approve">Approve</button>
    </form>
    <form method="post" class="card">
      {% include "staff/csrf.html" %}
      <label class="field">Reason, shown in the user’s language
        <select name="reason" required>
          <option value="">Choose a reason</option>
          <option value="unreadable">The photo is unreadable</option>
          <option value="name_mismatch">The name does not match</option>
          <option value="wrong_document">Not an accepted document</option>
          <option value="expired">The document has expired</option>
        </select>
      </label>
      <button class="button danger" name="decision" value="reject">Reject</button>
    </form>
  </div>
</div>
{% endblock %}
