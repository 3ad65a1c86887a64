name: Budapest
country: HU
center: [47.4979, 19.05]
timeZone: Europe/Budapest
currency: HUF
airports: [BUD]
getAround: transit
base: { name: Belváros, at: [47.4985, 19.053] }
costs: { lunch: 5500, dinner: 11000, transitRide: 500, taxiKm: 440, room: 45000 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Hungarian Parliament, wiki: Hungarian Parliament Building, at: [47.5071, 19.0457], area: Lipótváros, kind: landmark, minutes: 70, hours: "08:00-16:00", fee: 14000, indoor: true, kids: false, note: "A timed tour climbs the gilded stair to the Holy Crown; book ahead." }
  - { name: Fisherman's Bastion, wiki: Fisherman's Bastion, at: [47.5022, 19.0348], area: Castle Hill, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: true, best: morning, note: "White turrets frame Parliament; only the top terrace charges." }
  - { name: Széchenyi Baths, wiki: Széchenyi thermal bath, at: [47.5186, 19.0819], area: City Park, kind: landmark, minutes: 160, hours: "08:00-20:00", fee: 13500, indoor: false, kids: false, note: "Steaming outdoor pools in a yellow palace; for ages 14 and up." }
  - { name: Buda Castle, wiki: Buda Castle, at: [47.4961, 19.0397], area: Castle Hill, kind: castle, minutes: 70, fee: 0, indoor: false, kids: true, note: "Courtyards and river terraces, with rebuilding work on some wings." }
  - { name: St. Stephen's Basilica, wiki: St. Stephen's Basilica, at: [47.5008, 19.054], area: Lipótváros, kind: worship, minutes: 50, hours: "13:00-17:45", indoor: true, kids: false, note: "The first king's mummified hand, and a walkway around the dome." }
  - { name: Chain Bridge, wiki: Széchenyi Chain Bridge, at: [47.499, 19.0437], area: Lipótváros, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, best: evening, note: "Cross between the stone lions once both banks are lit." }
  - { name: Matthias Church, wiki: Matthias Church, at: [47.5019, 19.0342], area: Castle Hill, kind: worship, minutes: 40, hours: "13:00-17:00", indoor: true, kids: false, note: "Coronation church, patterned from floor to tiled roof." }
  - { name: Dohány Street Synagogue, wiki: Dohány Street Synagogue, at: [47.4959, 19.0607], area: Jewish Quarter, kind: worship, minutes: 75, hours: "10:00-14:00", closed: [sat], indoor: true, kids: false, note: "Europe's largest synagogue, with a memorial willow in its garden." }
  - { name: Great Market Hall, wiki: Great Market Hall, at: [47.487, 19.0585], area: Belváros, kind: market, minutes: 50, hours: "10:00-15:00", closed: [sun], fee: 0, indoor: true, kids: true, note: "Paprika and salami downstairs, lángos and embroidery above." }
  - { name: Heroes' Square, wiki: "Heroes' Square (Budapest)", at: [47.515, 19.0779], area: City Park, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "Seven Magyar chieftains ride at the end of Andrássy Avenue." }
  - { name: Shoes on the Danube Bank, wiki: Shoes on the Danube Bank, at: [47.5039, 19.0448], area: Lipótváros, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, note: "Sixty iron pairs recall Jews shot into the river in 1944 and 1945." }
  - { name: Ruin bars, wiki: Szimpla Kert, at: [47.497, 19.0633], area: Jewish Quarter, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, best: evening, note: "Junk-filled courtyards on Kazinczy Street, starting with Szimpla Kert." }
  - { name: Gellért Hill, wiki: Gellért Hill, at: [47.4868, 19.047], area: Gellért Hill, kind: viewpoint, minutes: 70, fee: 0, indoor: false, kids: false, best: sunset, note: "A steep wooded climb to the Liberty Statue and the river bend." }
  - { name: State Opera, wiki: Hungarian State Opera House, at: [47.5028, 19.0582], area: Terézváros, kind: theatre, minutes: 60, indoor: true, kids: false, note: "Afternoon tours of the gilded house usually end with a short recital." }
  - { name: House of Terror, wiki: House of Terror, at: [47.5069, 19.0651], area: Terézváros, kind: museum, minutes: 90, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Headquarters and cells of the fascist and communist secret police." }
  - { name: Vajdahunyad Castle, wiki: Vajdahunyad Castle, at: [47.5153, 19.082], area: City Park, kind: castle, minutes: 35, fee: 0, indoor: false, kids: true, note: "A lakeside medley of Hungarian buildings made for 1896." }
  - { name: Margaret Island, wiki: Margaret Island, at: [47.527, 19.047], area: Margaret Island, kind: park, minutes: 90, fee: 0, indoor: false, kids: true, note: "A musical fountain, convent ruins and pedal carts mid-river." }
foodAreas:
  - { name: the Jewish Quarter, at: [47.498, 19.062], note: "Street-food yards and Jewish-Hungarian cooking." }
  - { name: Lipótváros, at: [47.502, 19.052], note: "Bistros and strudel near the basilica." }
  - { name: the Castle District, at: [47.502, 19.032], note: "Old cake shops and goulash in vaulted rooms." }
  - { name: the Ráday Street area, at: [47.486, 19.063], note: "Terraces behind the market hall." }
  - { name: City Park, at: [47.516, 19.079], only: lunch, note: "Lakeside cafés and lángos stands." }
dayTrips:
  - { name: Szentendre, wiki: Szentendre, at: [47.6675, 19.076], mode: rail, travelMinutes: 40, minutes: 270, fare: 2000, fee: 0, closed: [], note: "Painters' town of Serbian churches and riverside lanes." }
  - { name: Esztergom, wiki: Esztergom, at: [47.799, 18.7365], mode: rail, travelMinutes: 70, minutes: 240, fare: 2400, closed: [], note: "Hungary's largest church, above a bridge to Slovakia." }
  - { name: Gödöllő Palace, wiki: Royal Palace of Gödöllő, at: [47.596, 19.347], mode: rail, travelMinutes: 45, minutes: 180, fare: 2000, closed: [], note: "Empress Elisabeth's favourite country house." }
tips:
  - "Bring a swimsuit, towel and flip-flops to the baths."
  - "Validate tickets before boarding, or use the BudapestGO app."
  - "Airport bus 100E needs its own ticket."
  - "Pay in forints and refuse card terminals' currency conversion."
  - "Check the bill for a service charge before tipping."
  - "Tram 2 runs along the river past Parliament for a normal fare."
