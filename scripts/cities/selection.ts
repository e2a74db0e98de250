// Entries are `country/ASCII name`, or `country/ASCII name/admin1 code` where the name is ambiguous.

export const minimumPopulations: Record<string, number> = {
  IN: 50_000,
  PK: 50_000,
  AE: 50_000,
  GB: 200_000,
  US: 450_000,
  CA: 250_000,
};

/** Regional centres and wedding destinations that the population or feature code would exclude. */
export const includedCities = new Set([
  "IN/Abu","IN/Daman","IN/Dharamsala","IN/Gangtok","IN/Itanagar","IN/Kargil","IN/Kavaratti","IN/Leh","IN/Manali/11","IN/Mussoorie","IN/Nainital","IN/Navi Mumbai","IN/Pushkar","IN/Teni",
  "PK/Bannu","PK/Chitral","PK/Daska Kalan","PK/Gilgit","PK/Khanewal","PK/Loralai","PK/Murree","PK/Skardu","PK/Thatta","PK/Umarkot",
  "GB/Slough","GB/Blackburn/ENG","US/Jersey City","US/Edison/NJ","US/Fremont/CA","US/Miami/FL",
]);

/** Neighbourhoods, districts and duplicates that GeoNames lists as cities. */
export const excludedCities = new Set([
  "IN/Ambattur","IN/Artist Village","IN/Borivli","IN/Deoli/07","IN/Gadag-Betageri","IN/Gaddi Annaram","IN/Gajuwaka","IN/Gorakhpur/10","IN/Gosaba","IN/Kanayannur","IN/Kukatpalli","IN/Lal Bahadur Nagar","IN/Malkajgiri","IN/Najafgarh","IN/Nangloi Jat","IN/Narela","IN/New Delhi","IN/Powai","IN/Punasa","IN/Quthbullapur","IN/Ramgundam","IN/Secunderabad","IN/Serilingampalle","IN/Shahuwadi","IN/Shyamnagar","IN/Tiruvottiyur","IN/Uppal Kalan","IN/Vejalpur","IN/Yelahanka",
  "PK/Mianke Mor","PK/Shorkot/03",
  "AE/Al Shamkhah City","AE/Bani Yas City","AE/Khalifah A City","AE/Musaffah","AE/Reef Al Fujairah City","AE/Zayed City",
  "GB/City of Westminster","GB/Islington",
  "US/Brooklyn","US/Manhattan","US/Queens","US/Staten Island","US/The Bronx",
]);
