.listing-photos { display: flex; gap: 8px; overflow-x: auto; border-radius: 18px; scroll-snap-type: x mandatory; }
/* Narrower than the row, so that the next photo's edge shows that the row scrolls. */
.listing-photos img { flex: none; width: 88%; aspect-ratio: 4 / 3; border-radius: 18px; object-fit: cover; scroll-snap-align: center; }
.listing-photos img:only-child { width: 100%; }
.listing-price { font-size: 1.75rem; line-height: 1.25; }
.listing-title { font-size: 1.375rem; }
