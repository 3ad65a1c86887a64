name: Saint Petersburg
aliases: [St Petersburg, St. Petersburg, Sankt-Peterburg]
country: RU
center: [59.9375, 30.32]
timeZone: Europe/Moscow
currency: RUB
airports: [LED]
getAround: transit
base: { name: Nevsky Prospekt, at: [59.935, 30.327] }
costs: { lunch: 900, dinner: 2200, transitRide: 90, taxiKm: 35, room: 7500 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Hermitage Museum, wiki: Hermitage Museum, at: [59.9404, 30.3139], area: Palace Square, kind: museum, minutes: 220, hours: "11:00-18:00", closed: [mon], indoor: true, kids: false, note: "Winter Palace state rooms, two Leonardos and Rembrandt's Prodigal Son." }
  - { name: Church of the Savior on Blood, wiki: Church of the Savior on Blood, at: [59.9401, 30.3289], area: Nevsky Prospekt, kind: worship, minutes: 50, hours: "10:00-18:00", closed: [wed], indoor: true, kids: false, note: "Mosaic covers every wall on the spot where Alexander II was attacked." }
  - { name: Saint Isaac's Cathedral, wiki: Saint Isaac's Cathedral, at: [59.9341, 30.3062], area: Admiralty, kind: worship, minutes: 70, hours: "10:00-18:00", closed: [wed], indoor: true, kids: false, note: "Malachite columns inside; the colonnade climb has its own ticket." }
  - { name: Peter and Paul Fortress, wiki: Peter and Paul Fortress, at: [59.95, 30.3167], area: Petrogradskaya, kind: castle, minutes: 120, hours: "11:00-18:00", closed: [wed], indoor: false, kids: true, note: "Romanov tombs, a political prison and a cannon at noon." }
  - { name: Palace Square, wiki: Palace Square, at: [59.939, 30.3158], area: Palace Square, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "Enter through the General Staff arch to face the Alexander Column." }
  - { name: Russian Museum, wiki: Russian Museum, at: [59.9387, 30.3323], area: Nevsky Prospekt, kind: gallery, minutes: 140, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "Icons, Aivazovsky's Ninth Wave and Repin's Barge Haulers." }
  - { name: Nevsky Prospekt, wiki: Nevsky Prospekt, at: [59.9345, 30.333], area: Nevsky Prospekt, kind: street, minutes: 60, fee: 0, indoor: false, kids: false, note: "Walk from the Singer House to the horse tamers on Anichkov Bridge." }
  - { name: Kazan Cathedral, wiki: "Kazan Cathedral, Saint Petersburg", at: [59.9343, 30.3245], area: Nevsky Prospekt, kind: worship, minutes: 30, hours: "09:00-19:00", fee: 0, indoor: true, kids: false, note: "A curved colonnade, a revered icon and Kutuzov's tomb." }
  - { name: Fabergé Museum, wiki: "Fabergé Museum in Saint Petersburg, Russia", at: [59.9347, 30.3431], area: Nevsky Prospekt, kind: museum, minutes: 70, hours: "10:00-20:45", indoor: true, kids: false, note: "Nine imperial eggs in the Shuvalov Palace." }
  - { name: Yusupov Palace, wiki: Moika Palace, at: [59.9294, 30.2987], area: Admiralty, kind: palace, minutes: 85, hours: "11:00-18:00", indoor: true, kids: false, note: "A private theatre, and the cellar where Rasputin was lured." }
  - { name: Summer Garden, wiki: Summer Garden, at: [59.945, 30.3355], area: Nevsky Prospekt, kind: garden, minutes: 45, hours: "10:00-20:00", closed: [tue], fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9, 10], note: "Peter the Great's hedged walks, statues and fountains." }
  - { name: Bronze Horseman, wiki: Bronze Horseman, at: [59.9364, 30.3022], area: Admiralty, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "Peter rears over the Neva on a giant boulder." }
  - { name: Mariinsky Theatre, wiki: Mariinsky Theatre, at: [59.9256, 30.2961], area: Admiralty, kind: theatre, minutes: 180, indoor: true, kids: false, best: evening, note: "Book a ballet or opera, and check it is on the historic stage." }
  - { name: Cruiser Aurora, wiki: Russian cruiser Aurora, at: [59.9554, 30.3378], area: Petrogradskaya, kind: museum, minutes: 60, hours: "11:00-18:00", closed: [mon, tue], indoor: false, kids: true, note: "The ship whose blank shot signalled the October Revolution." }
  - { name: Kunstkamera, wiki: Kunstkamera, at: [59.9415, 30.3046], area: Vasilyevsky Island, kind: museum, minutes: 80, hours: "11:00-18:00", closed: [mon], indoor: true, kids: false, note: "Peter's anatomical curiosities and world ethnography." }
  - { name: New Holland Island, wiki: New Holland Island, at: [59.9297, 30.2894], area: Admiralty, kind: park, minutes: 60, hours: "10:00-22:00", fee: 0, indoor: false, kids: true, note: "Naval timber stores turned into lawns, cafés and a ship playground." }
foodAreas:
  - { name: the Rubinstein Street area, at: [59.93, 30.3445], note: "A whole street of restaurants and bars." }
  - { name: the Konyushennaya streets, at: [59.938, 30.323], note: "Pyshki doughnuts, pies and stroganoff." }
  - { name: New Holland, at: [59.9297, 30.2894], note: "Small kitchens in a round former prison." }
  - { name: Petrogradskaya, at: [59.957, 30.318], note: "Georgian cafés behind the fortress." }
  - { name: Vasilyevsky Island, at: [59.941, 30.282], note: "Market stalls and canteens on the pedestrian lines." }
dayTrips:
  - { name: Peterhof, wiki: Peterhof Palace, at: [59.8845, 29.9089], mode: rail, travelMinutes: 70, minutes: 300, fare: 300, closed: [mon], essential: true, note: "Gilded cascades run to the gulf from late April to mid-October." }
  - { name: Tsarskoye Selo, wiki: Catherine Palace, at: [59.7161, 30.3956], mode: rail, travelMinutes: 55, minutes: 270, fare: 250, closed: [tue], note: "The Catherine Palace and its recreated Amber Room." }
  - { name: Kronstadt, wiki: Kronstadt, at: [59.9917, 29.7778], mode: bus, travelMinutes: 70, minutes: 240, fare: 200, fee: 0, closed: [], note: "Island naval town with a huge sailors' cathedral." }
tips:
  - "Many governments advise against all travel to Russia; read your own advice and check your insurance."
  - "Foreign Visa and Mastercard cards do not work, so bring cash to exchange."
  - "The Neva bridges rise after 01:00 from April to November, cutting off the islands."
  - "Carry your passport, and expect disrupted flights and mobile data."
  - "Do not photograph military or security sites; political speech and LGBTQ symbols can be prosecuted."
  - "Drink bottled or filtered water."
