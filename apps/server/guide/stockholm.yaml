name: Stockholm
country: SE
center: [59.3293, 18.0686]
timeZone: Europe/Stockholm
currency: SEK
airports: [ARN]
getAround: transit
base: { name: Norrmalm, at: [59.332, 18.065] }
costs: { lunch: 165, dinner: 400, transitRide: 43, taxiKm: 18, room: 1800 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Vasa Museum, wiki: Vasa Museum, at: [59.328, 18.0914], area: Djurgården, kind: museum, minutes: 110, hours: "10:00-17:00", fee: 240, indoor: true, kids: true, note: "A carved warship raised almost whole after sinking in 1628." }
  - { name: Gamla Stan, wiki: Gamla stan, at: [59.325, 18.0708], area: Gamla Stan, kind: neighbourhood, minutes: 80, fee: 0, indoor: false, kids: true, note: "Ochre lanes lead from Stortorget to an alley 90 cm wide." }
  - { name: Skansen, wiki: Skansen, at: [59.326, 18.1036], area: Djurgården, kind: museum, minutes: 180, hours: "10:00-15:00", indoor: false, kids: true, note: "Farmsteads from all over Sweden, with bears, moose and craft workshops." }
  - { name: Royal Palace, wiki: Stockholm Palace, at: [59.3268, 18.0717], area: Gamla Stan, kind: palace, minutes: 100, hours: "10:00-16:00", indoor: true, kids: false, note: "State rooms and regalia; the guard changes around midday." }
  - { name: City Hall, wiki: Stockholm City Hall, at: [59.3275, 18.0547], area: Kungsholmen, kind: landmark, minutes: 60, hours: "09:00-16:00", indoor: true, kids: false, note: "Tours show the Nobel banquet hall and a room of gold mosaic." }
  - { name: ABBA The Museum, wiki: ABBA The Museum, at: [59.3249, 18.0966], area: Djurgården, kind: museum, minutes: 100, hours: "10:00-18:00", indoor: true, kids: true, note: "Costumes, the studio and a stage where you sing along." }
  - { name: Fotografiska, wiki: Fotografiska, at: [59.3179, 18.0853], area: Södermalm, kind: gallery, minutes: 90, hours: "10:00-23:00", indoor: true, kids: false, note: "Photography shows in a customs house, open late." }
  - { name: Drottningholm Palace, wiki: Drottningholm Palace, at: [59.3217, 17.8868], area: Drottningholm, kind: palace, minutes: 160, hours: "10:00-16:00", closed: [mon], indoor: false, kids: false, months: [5, 6, 7, 8, 9], note: "The king's home, with baroque gardens and a theatre of 1766." }
  - { name: Monteliusvägen, at: [59.3208, 18.06], area: Södermalm, kind: viewpoint, minutes: 30, fee: 0, indoor: false, kids: false, best: sunset, note: "Cliff path facing City Hall across the water." }
  - { name: Nationalmuseum, wiki: Nationalmuseum, at: [59.3285, 18.0781], area: Norrmalm, kind: gallery, minutes: 100, hours: "11:00-17:00", closed: [mon], indoor: true, kids: false, note: "Rembrandt, Carl Larsson and Swedish design." }
  - { name: Nobel Prize Museum, wiki: Nobel Prize Museum, at: [59.3253, 18.0708], area: Gamla Stan, kind: museum, minutes: 55, hours: "11:00-17:00", closed: [mon], indoor: true, kids: false, note: "Objects given by laureates; look under the café chairs for signatures." }
  - { name: Moderna Museet, wiki: Moderna Museet, at: [59.3263, 18.0842], area: Norrmalm, kind: gallery, minutes: 90, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Rauschenberg's goat, Picasso and Duchamp on Skeppsholmen." }
  - { name: Storkyrkan, wiki: Storkyrkan, at: [59.3258, 18.0705], area: Gamla Stan, kind: worship, minutes: 25, indoor: true, kids: false, note: "St George fights a dragon made with elk antlers." }
  - { name: Östermalm Market Hall, at: [59.336, 18.0778], area: Östermalm, kind: market, minutes: 35, hours: "09:30-17:00", closed: [sun], fee: 0, indoor: true, kids: false, note: "Gravlax, shrimp and reindeer at carved stalls from 1888." }
  - { name: Nordic Museum, wiki: Nordic Museum, at: [59.3291, 18.0939], area: Djurgården, kind: museum, minutes: 90, hours: "10:00-17:00", indoor: true, kids: true, note: "Five centuries of homes, clothes and customs." }
  - { name: Junibacken, wiki: Junibacken, at: [59.33, 18.0905], area: Djurgården, kind: amusement, minutes: 110, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "A story train and Pippi Longstocking's house for young children." }
foodAreas:
  - { name: Gamla Stan, at: [59.324, 18.07], note: "Meatballs in vaulted cellars." }
  - { name: Södermalm, at: [59.314, 18.079], note: "Casual kitchens and beer halls around Nytorget." }
  - { name: Östermalm, at: [59.3355, 18.077], note: "Seafood in and around the market hall." }
  - { name: Djurgården, at: [59.325, 18.097], note: "Garden cafés and old inns." }
  - { name: Norrmalm, at: [59.3345, 18.063], note: "Fish soup and lunch counters at Hötorget." }
dayTrips:
  - { name: Vaxholm, wiki: Vaxholm, at: [59.4025, 18.352], mode: ferry, travelMinutes: 70, minutes: 240, fare: 220, fee: 0, closed: [], note: "Wooden harbour town and fortress at the gate of the archipelago." }
  - { name: Uppsala, wiki: Uppsala, at: [59.8581, 17.6336], mode: rail, travelMinutes: 40, minutes: 300, fare: 220, fee: 0, closed: [], note: "The cathedral, Linnaeus's garden and royal burial mounds." }
  - { name: Sigtuna, wiki: Sigtuna, at: [59.617, 17.723], mode: rail, travelMinutes: 70, minutes: 210, fare: 86, fee: 0, closed: [], note: "Rune stones and church ruins in a small lakeside town." }
tips:
  - "Many places take no cash."
  - "Tap a bank card at the gates for 75 minutes of travel, including the Djurgården ferry."
  - "Weekday dagens lunch includes salad, bread and coffee."
  - "Taxi prices are unregulated; read the yellow window label or book by app."
  - "Ride the blue metro line to see its painted cave stations."
  - "Wine and strong beer to take away are sold only at Systembolaget, closed on Sunday."
