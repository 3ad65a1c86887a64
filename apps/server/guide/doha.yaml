name: Doha
country: QA
center: [25.2854, 51.531]
timeZone: Asia/Qatar
currency: QAR
airports: [DOH]
hotMonths: [5, 6, 7, 8, 9]
getAround: transit
base: { name: Msheireb, at: [25.2865, 51.527] }
costs: { lunch: 50, dinner: 130, transitRide: 2, taxiKm: 2, room: 480 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Museum of Islamic Art, wiki: "Museum of Islamic Art, Doha", at: [25.295, 51.5393], area: Corniche, kind: museum, minutes: 130, hours: "13:30-19:00", closed: [wed], fee: 50, indoor: true, kids: false, note: "Ceramics, carpets and astrolabes in I. M. Pei's island building." }
  - { name: Souq Waqif, wiki: Souq Waqif, at: [25.2875, 51.5332], area: Souq Waqif, kind: market, minutes: 110, hours: "13:00-22:00", fee: 0, indoor: false, kids: true, best: evening, note: "Alleys of spices and cloth that come alive after four." }
  - { name: National Museum of Qatar, wiki: National Museum of Qatar, at: [25.2867, 51.5495], area: Corniche, kind: museum, minutes: 140, hours: "13:30-19:00", closed: [tue], fee: 50, indoor: true, kids: true, note: "Desert life, pearls and gas, told inside interlocking discs around an old palace." }
  - { name: Katara Cultural Village, wiki: Katara Cultural Village, at: [25.36, 51.526], area: Katara, kind: neighbourhood, minutes: 110, fee: 0, indoor: false, kids: true, note: "A tiled mosque, pigeon towers, galleries and an amphitheatre by the beach." }
  - { name: Doha Corniche, wiki: Doha Corniche, at: [25.2915, 51.5374], area: Corniche, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "A 7 km bay walk; agree a price for a short dhow ride." }
  - { name: The Pearl, wiki: The Pearl Island, at: [25.369, 51.551], area: The Pearl, kind: neighbourhood, minutes: 90, fee: 0, indoor: false, kids: true, note: "A man-made island of marinas, with pastel canals in Qanat Quartier." }
  - { name: Msheireb Museums, wiki: Msheireb Museums, at: [25.2875, 51.5265], area: Msheireb, kind: museum, minutes: 90, closed: [sun], fee: 0, indoor: true, kids: false, note: "Four courtyard houses, one with a frank account of slavery in the Gulf." }
  - { name: Falcon Souq, at: [25.2887, 51.5305], area: Souq Waqif, kind: market, minutes: 30, hours: "09:00-20:00", closed: [fri], fee: 0, indoor: false, kids: true, note: "Hooded falcons on perches beside their own hospital; shops shut after lunch." }
  - { name: MIA Park, at: [25.2965, 51.5445], area: Corniche, kind: park, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Lawns curve out to Richard Serra's steel tower, facing the skyline." }
  - { name: Qatar National Library, wiki: Qatar National Library, at: [25.318, 51.4415], area: Education City, kind: landmark, minutes: 55, hours: "08:00-20:00", closed: [fri], fee: 0, indoor: true, kids: true, note: "One terraced room of books above a sunken manuscript collection." }
  - { name: Mina District, at: [25.302, 51.553], area: Corniche, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Pastel lanes and a fish market in the old port." }
  - { name: "3-2-1 Olympic and Sports Museum", wiki: "3-2-1 Qatar Olympic and Sports Museum", at: [25.2635, 51.4495], area: Aspire, kind: museum, minutes: 110, hours: "13:30-19:00", closed: [tue], indoor: true, kids: true, note: "Olympic torches and a floor of physical challenges." }
  - { name: Mathaf, wiki: "Mathaf: Arab Museum of Modern Art", at: [25.3105, 51.4197], area: Education City, kind: gallery, minutes: 70, hours: "13:30-19:00", closed: [mon], indoor: true, kids: false, note: "Modern Arab painting and sculpture in a former school." }
  - { name: State Grand Mosque, wiki: Imam Muhammad ibn Abd al-Wahhab Mosque, at: [25.317, 51.5065], area: West Bay, kind: worship, minutes: 40, hours: "09:00-19:00", closed: [fri], fee: 0, indoor: true, kids: false, note: "Rows of plain domes above the city; visit between prayers." }
  - { name: Education City Mosque, at: [25.317, 51.447], area: Education City, kind: worship, minutes: 30, hours: "09:00-17:00", closed: [fri], fee: 0, indoor: false, kids: false, note: "A white mosque on five pillars, with calligraphy running up slanted minarets." }
  - { name: Lusail Marina, at: [25.398, 51.529], area: Lusail, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, best: evening, note: "A promenade with a view of the crescent-shaped Katara Towers." }
  - { name: Aspire Park, wiki: Aspire Park, at: [25.261, 51.437], area: Aspire, kind: park, minutes: 50, fee: 0, indoor: false, kids: true, note: "A lake, baobabs and playgrounds below the Torch tower." }
foodAreas:
  - { name: Souq Waqif, at: [25.287, 51.5332], note: "Qatari machboos, Yemeni bread and Persian grills." }
  - { name: Msheireb, at: [25.286, 51.5255], note: "Cafés and restaurants around a shaded square." }
  - { name: Katara, at: [25.36, 51.526], note: "Seafood, mezze and karak tea with chapati." }
  - { name: the Pearl, at: [25.369, 51.548], note: "Terraces along the marina." }
  - { name: Mina District, at: [25.302, 51.553], note: "Fish cooked to order by the harbour." }
  - { name: Aspire Zone, at: [25.2595, 51.444], note: "Mall restaurants and park cafés." }
dayTrips:
  - { name: Inland Sea, wiki: Khor Al Adaid, at: [24.63, 51.32], mode: car, travelMinutes: 100, minutes: 210, fare: 300, fee: 0, closed: [], note: "Dunes that drop into a tidal inlet; go with a four-wheel-drive tour." }
  - { name: Al Zubarah, wiki: Zubarah, at: [25.9769, 51.0454], mode: car, travelMinutes: 85, minutes: 150, fare: 300, closed: [], note: "A desert fort beside the ruins of a pearling town." }
  - { name: Zekreet, wiki: Zekreet, at: [25.5, 50.85], mode: car, travelMinutes: 80, minutes: 180, fare: 350, fee: 0, closed: [], note: "Wind-cut rocks and Richard Serra's four steel plates in the desert." }
tips:
  - "The metro links the airport, the souq, Katara and Lusail for two riyals a ride."
  - "On Friday most museums and shops open only after about 13:30."
  - "Cover shoulders and knees in public places."
  - "Alcohol is served mainly in licensed hotels and may not be brought into the country."
  - "From May to September save outdoor sights for after dark."
  - "Check your government's travel advice for the Gulf before booking, as regional tension can disrupt flights."
