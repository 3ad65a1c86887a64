name: Oslo
country: "NO"
center: [59.9127, 10.7461]
timeZone: Europe/Oslo
currency: NOK
airports: [OSL]
getAround: transit
base: { name: Sentrum, at: [59.9125, 10.743] }
costs: { lunch: 230, dinner: 480, transitRide: 46, taxiKm: 18, room: 1800 }
meals: { lunch: "12:00", dinner: "18:00" }
sights:
  - { name: Vigeland Park, wiki: Frogner Park, at: [59.927, 10.701], area: Frogner, kind: park, minutes: 80, fee: 0, indoor: false, kids: true, note: "Over 200 figures by one sculptor lead to a column of bodies." }
  - { name: Oslo Opera House, wiki: Oslo Opera House, at: [59.9073, 10.7531], area: Bjørvika, kind: landmark, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "Walk up the sloping marble roof from the water's edge." }
  - { name: Munch Museum, wiki: Munch Museum, at: [59.9057, 10.7553], area: Bjørvika, kind: gallery, minutes: 110, hours: "10:00-18:00", fee: 220, indoor: true, kids: false, note: "Three versions of The Scream are shown in turn." }
  - { name: Fram Museum, wiki: Fram Museum, at: [59.9033, 10.6995], area: Bygdøy, kind: museum, minutes: 85, hours: "10:00-17:00", indoor: true, kids: true, note: "Board the ship that carried Nansen and Amundsen into the ice." }
  - { name: National Museum, wiki: National Museum of Norway, at: [59.9115, 10.729], area: Aker Brygge, kind: gallery, minutes: 140, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "The 1893 Scream, fjord landscapes and Norwegian design." }
  - { name: Norwegian Folk Museum, wiki: Norwegian Museum of Cultural History, at: [59.907, 10.686], area: Bygdøy, kind: museum, minutes: 140, hours: "11:00-16:00", closed: [mon], indoor: false, kids: true, note: "A stave church and turf-roofed farms moved here log by log." }
  - { name: Akershus Fortress, wiki: Akershus Fortress, at: [59.9067, 10.7362], area: Sentrum, kind: castle, minutes: 60, hours: "06:00-21:00", fee: 0, indoor: false, kids: true, note: "Free ramparts over the harbour around a medieval castle." }
  - { name: Oslo City Hall, wiki: Oslo City Hall, at: [59.9118, 10.7336], area: Aker Brygge, kind: landmark, minutes: 30, hours: "09:00-16:00", indoor: true, kids: false, note: "Murals surround the hall where the Peace Prize is presented." }
  - { name: Holmenkollen, wiki: Holmenkollbakken, at: [59.964, 10.667], area: Holmenkollen, kind: viewpoint, minutes: 100, hours: "10:00-16:00", indoor: false, kids: true, note: "Look down the ski jump from its tower, above a ski museum." }
  - { name: Royal Palace, wiki: "Royal Palace, Oslo", at: [59.9169, 10.7276], area: Sentrum, kind: palace, minutes: 35, fee: 0, indoor: false, kids: true, note: "Walk up Karl Johans gate to the open park; the guard changes at 13:30." }
  - { name: Kon-Tiki Museum, wiki: Kon-Tiki Museum, at: [59.9036, 10.6981], area: Bygdøy, kind: museum, minutes: 50, hours: "10:00-17:00", indoor: true, kids: true, note: "Heyerdahl's balsa raft and reed boat." }
  - { name: Grünerløkka, wiki: Grünerløkka, at: [59.923, 10.758], area: Grünerløkka, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, note: "Follow the Akerselva past mills and waterfalls to vintage shops." }
  - { name: Astrup Fearnley Museum, wiki: Astrup Fearnley Museum of Modern Art, at: [59.907, 10.7216], area: Aker Brygge, kind: gallery, minutes: 70, hours: "12:00-17:00", closed: [mon], indoor: true, kids: false, note: "Koons and Hirst under a glass sail beside a small beach." }
  - { name: Nobel Peace Center, wiki: Nobel Peace Center, at: [59.9116, 10.7304], area: Aker Brygge, kind: museum, minutes: 55, hours: "11:00-17:00", closed: [mon, tue], indoor: true, kids: false, note: "A field of small screens introduces every laureate." }
  - { name: Ekeberg Park, wiki: Ekebergparken Sculpture Park, at: [59.899, 10.76], area: Bjørvika, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, best: sunset, note: "Sculpture in the woods, at the view behind The Scream." }
  - { name: Hovedøya, wiki: Hovedøya, at: [59.895, 10.732], area: Oslofjord, kind: nature, minutes: 130, fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9], ferry: true, note: "Abbey ruins and swimming coves ten minutes out by public ferry." }
foodAreas:
  - { name: Aker Brygge, at: [59.9095, 10.726], note: "Shrimp and fish soup on the quay." }
  - { name: Grünerløkka, at: [59.9222, 10.752], note: "The Mathallen food hall and nearby cafés." }
  - { name: Bjørvika, at: [59.907, 10.758], note: "Harbour bistros and bakeries." }
  - { name: the Torggata area, at: [59.916, 10.751], note: "Noodles, tacos and a street-food hall at lower prices." }
  - { name: Majorstuen, at: [59.928, 10.715], note: "Bakeries and bistros near Vigeland Park." }
  - { name: Bygdøy, at: [59.904, 10.695], only: lunch, note: "Museum cafés with waffles and open sandwiches." }
dayTrips:
  - { name: Drøbak, wiki: Drøbak, at: [59.663, 10.63], mode: bus, travelMinutes: 55, minutes: 270, fare: 210, fee: 0, closed: [], note: "White wooden town with a ferry to Oscarsborg fortress." }
  - { name: Fredrikstad, wiki: Fredrikstad, at: [59.203, 10.955], mode: rail, travelMinutes: 70, minutes: 270, fare: 560, fee: 0, closed: [], note: "A moated old town reached by a free river ferry." }
tips:
  - "Buy tickets in the Ruter app before boarding; they cover the island ferries."
  - "Regional Vy trains from the airport cost about half the Flytoget fare."
  - "The Viking ships are off show until their new museum opens; check before going."
  - "Shops stop selling beer at 20:00 on weekdays and 18:00 on Saturday."
  - "Book a floating sauna by the Opera and bring a swimsuit."
  - "Bus 30 reaches Bygdøy all year; the ferry is seasonal."
