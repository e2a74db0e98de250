<input type="hidden" name="csrf_token" value="{{ console.staff.csrf_token }}">
