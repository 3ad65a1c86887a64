name: Istanbul
aliases: [İstanbul, Constantinople]
country: TR
center: [41.0122, 28.976]
timeZone: Europe/Istanbul
currency: USD
airports: [IST, SAW]
getAround: transit
base: { name: Sirkeci, at: [41.0135, 28.9775] }
costs: { lunch: 14, dinner: 28, transitRide: 1, taxiKm: 1, room: 110 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Hagia Sophia, wiki: Hagia Sophia, at: [41.0085, 28.98], area: Sultanahmet, kind: worship, minutes: 70, hours: "09:00-19:00", fee: 29, indoor: true, kids: false, best: morning, note: "Visitors see the dome and mosaics from the gallery; shut for Friday noon prayer." }
  - { name: Topkapı Palace, wiki: Topkapı Palace, at: [41.0125, 28.984], area: Sultanahmet, kind: palace, minutes: 180, hours: "09:00-17:00", closed: [tue], fee: 60, indoor: false, kids: false, best: morning, note: "Four courtyards lead to the sultans' treasury; leave an hour for the tiled Harem." }
  - { name: Blue Mosque, wiki: "Blue Mosque, Istanbul", at: [41.0054, 28.9768], area: Sultanahmet, kind: worship, minutes: 40, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "Some 20,000 İznik tiles; closed to visitors at prayers and on Friday morning." }
  - { name: Basilica Cistern, wiki: Basilica Cistern, at: [41.0082, 28.9779], area: Sultanahmet, kind: ruins, minutes: 45, hours: "09:00-18:30", fee: 42, indoor: true, kids: true, note: "Walkways pass 336 columns to two Medusa heads in Justinian's reservoir." }
  - { name: Grand Bazaar, wiki: "Grand Bazaar, Istanbul", at: [41.0106, 28.9681], area: Bazaar Quarter, kind: market, minutes: 90, hours: "09:00-19:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Sixty covered streets; antiques are in the central bedesten. Expect to bargain." }
  - { name: Süleymaniye Mosque, wiki: Süleymaniye Mosque, at: [41.0162, 28.9639], area: Bazaar Quarter, kind: worship, minutes: 55, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "Sinan's great mosque, with Süleyman's tomb and a terrace over the Golden Horn." }
  - { name: Bosphorus ferry tour, at: [41.0172, 28.9755], area: Eminönü, kind: viewpoint, minutes: 130, fee: 8, indoor: false, kids: true, note: "Round trips from Eminönü pass palaces, forts and wooden waterside mansions." }
  - { name: Galata Tower, wiki: Galata Tower, at: [41.0256, 28.9742], area: Galata, kind: viewpoint, minutes: 50, hours: "08:30-18:00", fee: 35, indoor: false, kids: true, note: "Genoese watchtower with a narrow balcony facing the old city's minarets." }
  - { name: Dolmabahçe Palace, wiki: Dolmabahçe Palace, at: [41.0392, 29.0003], area: Beşiktaş, kind: palace, minutes: 130, hours: "09:00-17:00", closed: [mon], fee: 45, indoor: true, kids: false, note: "Crystal staircase, a colossal chandelier and the room where Atatürk died." }
  - { name: Spice Bazaar, wiki: Spice Bazaar, at: [41.0165, 28.9705], area: Eminönü, kind: market, minutes: 40, hours: "09:00-19:00", fee: 0, indoor: true, kids: true, note: "Lokum, dried fruit and spices; the lanes outside sell them for less." }
  - { name: İstiklal Avenue, wiki: İstiklal Avenue, at: [41.034, 28.978], area: Beyoğlu, kind: street, minutes: 70, fee: 0, indoor: false, kids: false, note: "Follow the red tram from Taksim and duck into the 19th-century arcades." }
  - { name: Chora Mosque, wiki: The Chora, at: [41.0312, 28.9391], area: Balat, kind: worship, minutes: 60, hours: "09:00-18:00", closed: [fri], fee: 23, indoor: true, kids: false, note: "Late Byzantine mosaics and the Anastasis fresco, close enough to study." }
  - { name: Istanbul Archaeology Museums, wiki: Istanbul Archaeology Museums, at: [41.0116, 28.9813], area: Sultanahmet, kind: museum, minutes: 100, hours: "09:00-17:30", fee: 17, indoor: true, kids: false, note: "Carved royal sarcophagi from Sidon; some wings close in turn for renovation." }
  - { name: Balat, wiki: "Balat, Fatih", at: [41.0315, 28.9475], area: Balat, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: false, note: "Steep streets of painted houses, synagogues and junk shops." }
  - { name: Kadıköy Market, at: [40.9903, 29.025], area: Kadıköy, kind: market, minutes: 80, fee: 0, indoor: false, kids: false, note: "Cross by ferry for fish stalls, pickle shops and coffee roasters." }
  - { name: Hippodrome, wiki: Hippodrome of Constantinople, at: [41.0064, 28.9758], area: Sultanahmet, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "An Egyptian obelisk and Delphi's Serpent Column mark the chariot track." }
  - { name: Galata Bridge, wiki: Galata Bridge, at: [41.02, 28.9731], area: Eminönü, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, best: sunset, note: "Cross among the anglers as ferries churn below." }
  - { name: Ortaköy Mosque, wiki: Ortaköy Mosque, at: [41.0473, 29.0269], area: Beşiktaş, kind: worship, minutes: 40, fee: 0, indoor: false, kids: false, note: "Baroque mosque on the water under the bridge; stalls sell stuffed potatoes." }
  - { name: Rüstem Pasha Mosque, wiki: Rüstem Pasha Mosque, at: [41.0176, 28.9687], area: Eminönü, kind: worship, minutes: 25, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "A hidden stair above the shops leads to walls of tulip-red İznik tiles." }
  - { name: Istanbul Modern, wiki: İstanbul Modern, at: [41.0259, 28.983], area: Galata, kind: gallery, minutes: 90, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Turkish art since 1945 in Renzo Piano's quayside building." }
  - { name: Museum of Turkish and Islamic Arts, wiki: Turkish and Islamic Arts Museum, at: [41.0063, 28.9746], area: Sultanahmet, kind: museum, minutes: 70, hours: "09:00-17:30", fee: 20, indoor: true, kids: false, note: "Seljuk carpets and early Qurans in a grand vizier's palace." }
  - { name: Gülhane Park, wiki: Gülhane Park, at: [41.013, 28.9805], area: Sultanahmet, kind: park, minutes: 40, fee: 0, indoor: false, kids: true, note: "Topkapı's outer garden, with plane trees, parakeets and April tulips." }
  - { name: Maiden's Tower, wiki: Maiden's Tower, at: [41.0211, 29.0041], area: Üsküdar, kind: landmark, minutes: 80, hours: "09:00-18:00", indoor: false, kids: false, ferry: true, note: "A short boat ride reaches the islet tower at the mouth of the Bosphorus." }
  - { name: Rumeli Fortress, wiki: Rumelihisarı, at: [41.0848, 29.0567], area: Bebek, kind: castle, minutes: 60, hours: "09:00-17:00", closed: [mon], indoor: false, kids: true, note: "Built in four months in 1452 to choke the strait; walk on to Bebek by the shore." }
  - { name: Beylerbeyi Palace, wiki: Beylerbeyi Palace, at: [41.0426, 29.04], area: Üsküdar, kind: palace, minutes: 70, hours: "09:00-17:00", closed: [mon], indoor: true, kids: false, note: "The sultans' summer house, with an indoor pool and bathing pavilions." }
  - { name: Eyüp Sultan Mosque, wiki: Eyüp Sultan Mosque, at: [41.048, 28.9337], area: Eyüp, kind: worship, minutes: 45, fee: 0, indoor: true, kids: false, note: "Pilgrims queue at the tiled tomb of a companion of the Prophet." }
  - { name: Pierre Loti Hill, at: [41.0541, 28.9336], area: Eyüp, kind: viewpoint, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Ride the cable car over the cemetery for tea above the Golden Horn." }
  - { name: Pera Museum, wiki: Pera Museum, at: [41.0318, 28.9752], area: Beyoğlu, kind: gallery, minutes: 70, hours: "12:00-18:00", closed: [mon], indoor: true, kids: false, note: "The Tortoise Trainer, ambassadors' portraits and Kütahya ceramics." }
  - { name: Little Hagia Sophia, wiki: Little Hagia Sophia, at: [41.0028, 28.972], area: Sultanahmet, kind: worship, minutes: 25, fee: 0, indoor: true, kids: false, note: "Sixth-century domed church, now a mosque, with its Greek inscription intact." }
  - { name: New Mosque, wiki: "New Mosque, Istanbul", at: [41.0169, 28.9721], area: Eminönü, kind: worship, minutes: 20, hours: "09:00-17:00", fee: 0, indoor: true, kids: false, note: "Two sultans' mothers built this tiled mosque by the ferry piers." }
  - { name: Rahmi M. Koç Museum, wiki: Rahmi M. Koç Museum, at: [41.0423, 28.949], area: Hasköy, kind: museum, minutes: 140, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "Cars, trams, aircraft and a submarine in an old dockyard." }
  - { name: Kuzguncuk, wiki: Kuzguncuk, at: [41.0365, 29.03], area: Üsküdar, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "Wooden houses and allotments, with a mosque and church side by side." }
  - { name: St. George's Cathedral, wiki: "St. George's Cathedral, Istanbul", at: [41.0291, 28.9517], area: Balat, kind: worship, minutes: 25, hours: "08:30-16:00", fee: 0, indoor: true, kids: false, note: "Seat of the Orthodox patriarch, with a gilded icon screen." }
  - { name: Bulgarian Iron Church, wiki: Bulgarian St. Stephen Church, at: [41.0318, 28.9497], area: Balat, kind: worship, minutes: 20, hours: "09:00-17:00", indoor: true, kids: false, note: "Cast in Vienna, shipped down the Danube and bolted together in 1898." }
  - { name: Museum of Innocence, wiki: "The Museum of Innocence (museum)", at: [41.0309, 28.9798], area: Beyoğlu, kind: museum, minutes: 60, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Orhan Pamuk's novel told through cabinets of everyday Istanbul objects." }
  - { name: Yıldız Palace, wiki: Yıldız Palace, at: [41.0508, 29.0117], area: Beşiktaş, kind: palace, minutes: 100, hours: "09:00-17:00", closed: [wed], indoor: false, kids: false, note: "Abdülhamid II's hillside pavilions, library and carpentry shop." }
  - { name: Moda, wiki: "Moda, Kadıköy", at: [40.981, 29.025], area: Kadıköy, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "Seaside lawns, ice-cream shops and a restored ferry pier." }
  - { name: Theodosius Cistern, wiki: Theodosius Cistern, at: [41.0073, 28.9727], area: Bazaar Quarter, kind: ruins, minutes: 30, hours: "09:00-19:00", indoor: true, kids: true, note: "A smaller Byzantine reservoir with a projected light show." }
  - { name: Çamlıca Hill, wiki: Çamlıca Hill, at: [41.0275, 29.0685], area: Üsküdar, kind: viewpoint, minutes: 50, fee: 0, indoor: false, kids: false, best: sunset, note: "Tea gardens high on the Asian side, looking over both shores." }
  - { name: Tekfur Palace, wiki: Palace of the Porphyrogenitus, at: [41.0339, 28.9404], area: Balat, kind: palace, minutes: 45, hours: "09:00-17:00", closed: [mon], indoor: false, kids: false, note: "Patterned Byzantine hall built into the city's land walls." }
  - { name: Emirgan Park, wiki: Emirgan Park, at: [41.1086, 29.0531], area: Bebek, kind: park, minutes: 70, fee: 0, indoor: false, kids: true, note: "Ottoman pavilions on a Bosphorus slope planted with tulips each April." }
  - { name: Miniatürk, wiki: Miniatürk, at: [41.06, 28.9486], area: Hasköy, kind: amusement, minutes: 80, hours: "09:00-18:00", indoor: false, kids: true, note: "Turkey's monuments at one twenty-fifth scale, with a small train." }
foodAreas:
  - { name: Sirkeci, at: [41.0138, 28.9768], note: "Grills and pide ovens on Hocapaşa Street." }
  - { name: Sultanahmet, at: [41.0065, 28.978], note: "Köfte houses and roof terraces; check prices before ordering." }
  - { name: Karaköy, at: [41.0235, 28.977], note: "Fish wraps, baklava and modern meze rooms." }
  - { name: Asmalımescit, at: [41.03, 28.9745], only: dinner, note: "Meyhanes serving meze and rakı late." }
  - { name: Kadıköy, at: [40.9897, 29.0255], note: "Anatolian stews, lahmacun and stuffed mussels." }
  - { name: Beşiktaş, at: [41.0435, 29.005], note: "All-day breakfast cafés and döner around the fish market." }
  - { name: Balat, at: [41.031, 28.948], note: "Small cafés and home-style lunch counters." }
  - { name: Süleymaniye, at: [41.0158, 28.9625], only: lunch, note: "Stewed white beans and rice opposite the mosque." }
  - { name: Üsküdar, at: [41.025, 29.016], note: "Traditional lokantas with milk puddings for dessert." }
  - { name: Bebek, at: [41.077, 29.0435], note: "Long breakfasts and fish beside the Bosphorus." }
dayTrips:
  - { name: Büyükada, wiki: Büyükada, at: [40.857, 29.12], mode: ferry, travelMinutes: 90, minutes: 300, fare: 8, fee: 0, closed: [], note: "Cycle past timber mansions and pine woods on the largest of the Princes' Islands." }
  - { name: Anadolu Kavağı, wiki: Anadolu Kavağı, at: [41.1735, 29.088], mode: ferry, travelMinutes: 105, minutes: 170, fare: 15, fee: 0, closed: [], note: "Sail the whole strait for a fish lunch and a Black Sea view from Yoros Castle." }
  - { name: Bursa, wiki: Bursa, at: [40.1833, 29.062], mode: ferry, travelMinutes: 160, minutes: 300, fare: 30, fee: 0, closed: [], note: "Ferry and bus to the first Ottoman capital's Green Mosque and silk market." }
tips:
  - "Buy an Istanbulkart at a station machine for trams, metro, buses and ferries."
  - "Mosques close to sightseers around each of the five daily prayers, and longest on Friday."
  - "Cover shoulders and knees in mosques; women also need a headscarf."
  - "Entry fees for foreigners change often, so check just before you go."
  - "Order taxis by app or insist on the meter."
  - "Ferries and the Marmaray train usually beat road traffic between the continents."
  - "Decline a stranger's invitation to a bar near Taksim; it ends in a huge bill."
  - "Drink bottled or filtered water, as most residents do."
  - "Pay in lira rather than euros, and tip about 10% in cash."
  - "The two airports are on different continents; allow 90 minutes to reach either."
