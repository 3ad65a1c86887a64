name: Munich
aliases: [München]
country: DE
center: [48.1372, 11.5755]
timeZone: Europe/Berlin
currency: EUR
airports: [MUC]
getAround: transit
base: { name: Altstadt, at: [48.1372, 11.574] }
costs: { lunch: 19, dinner: 35, transitRide: 4.2, taxiKm: 2.7, room: 170 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Marienplatz, wiki: Marienplatz, at: [48.1373, 11.5755], area: Altstadt, kind: square, minutes: 35, fee: 0, indoor: false, kids: true, best: morning, note: "The town hall's mechanical knights joust at 11:00 and noon." }
  - { name: Munich Residenz, wiki: Munich Residenz, at: [48.1411, 11.5786], area: Altstadt, kind: palace, minutes: 140, hours: "10:00-17:00", fee: 10, indoor: true, kids: false, note: "The vaulted Antiquarium and rococo state rooms; the treasury is extra." }
  - { name: English Garden, wiki: Englischer Garten, at: [48.1527, 11.592], area: Schwabing, kind: park, minutes: 100, fee: 0, indoor: false, kids: true, note: "Walk from the Eisbach past the Monopteros to the Chinese Tower beer garden." }
  - { name: Nymphenburg Palace, wiki: Nymphenburg Palace, at: [48.1581, 11.5036], area: Nymphenburg, kind: palace, minutes: 150, hours: "10:00-16:00", fee: 10, indoor: false, kids: true, note: "Summer palace with a Gallery of Beauties and canals through the park." }
  - { name: Viktualienmarkt, wiki: Viktualienmarkt, at: [48.1352, 11.5763], area: Altstadt, kind: market, minutes: 45, hours: "09:00-18:00", closed: [sun], fee: 0, indoor: false, kids: true, note: "Buy cheese or sausage and eat it under the chestnut trees." }
  - { name: Deutsches Museum, wiki: Deutsches Museum, at: [48.1299, 11.5834], area: Isar, kind: museum, minutes: 190, hours: "09:00-17:00", fee: 16, indoor: true, kids: true, note: "Aircraft, robots and a children's realm on a river island." }
  - { name: Alte Pinakothek, wiki: Alte Pinakothek, at: [48.1483, 11.57], area: Maxvorstadt, kind: gallery, minutes: 120, hours: "10:00-18:00", closed: [mon], fee: 9, indoor: true, kids: false, note: "Dürer's self-portrait and halls of Rubens." }
  - { name: Frauenkirche, wiki: Munich Frauenkirche, at: [48.1386, 11.5736], area: Altstadt, kind: worship, minutes: 30, hours: "08:00-20:00", fee: 0, indoor: true, kids: false, note: "Twin onion domes and the Devil's footprint by the door." }
  - { name: St. Peter's tower, wiki: "St. Peter's Church, Munich", at: [48.1365, 11.576], area: Altstadt, kind: viewpoint, minutes: 35, hours: "10:00-17:00", fee: 5, indoor: false, kids: false, note: "About 300 steps for the town hall and, on clear days, the Alps." }
  - { name: Hofbräuhaus, wiki: Hofbräuhaus am Platzl, at: [48.1376, 11.5799], area: Altstadt, kind: landmark, minutes: 50, hours: "11:00-23:00", fee: 0, indoor: true, kids: false, best: evening, note: "Painted beer hall with a brass band; share any unreserved table." }
  - { name: Asam Church, wiki: Asam Church, at: [48.1351, 11.5695], area: Altstadt, kind: worship, minutes: 20, fee: 0, indoor: true, kids: false, note: "Two brothers packed a whole baroque theatre into eight metres' width." }
  - { name: BMW Museum, wiki: BMW Museum, at: [48.1769, 11.5591], area: Olympiapark, kind: museum, minutes: 110, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "A century of cars and motorbikes, opposite the free BMW Welt showroom." }
  - { name: Olympiapark, wiki: "Olympiapark (Munich)", at: [48.172, 11.552], area: Olympiapark, kind: park, minutes: 70, fee: 0, indoor: false, kids: true, best: sunset, note: "Climb the rubble hill to see the 1972 tent roofs." }
  - { name: Lenbachhaus, wiki: Lenbachhaus, at: [48.1469, 11.5636], area: Maxvorstadt, kind: gallery, minutes: 85, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Kandinsky, Münter and Marc's Blue Horse." }
  - { name: Odeonsplatz, wiki: Odeonsplatz, at: [48.1425, 11.5775], area: Altstadt, kind: square, minutes: 30, fee: 0, indoor: false, kids: false, note: "The yellow Theatine Church and the gate to the court garden." }
  - { name: Nazi Documentation Centre, wiki: Munich Documentation Centre for the History of National Socialism, at: [48.1454, 11.5676], area: Maxvorstadt, kind: museum, minutes: 90, hours: "10:00-19:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Why the movement began here, told on its headquarters' site." }
  - { name: Pinakothek der Moderne, wiki: Pinakothek der Moderne, at: [48.1471, 11.5722], area: Maxvorstadt, kind: gallery, minutes: 100, hours: "10:00-18:00", closed: [mon], fee: 10, indoor: true, kids: false, note: "Modern art and industrial design around a white rotunda." }
foodAreas:
  - { name: the Altstadt, at: [48.136, 11.577], note: "Roast pork and dumplings in brewery halls." }
  - { name: Maxvorstadt, at: [48.151, 11.576], note: "Student cafés on Türkenstrasse." }
  - { name: the Glockenbachviertel, at: [48.131, 11.574], note: "Bistros and bars around Gärtnerplatz." }
  - { name: Schwabing, at: [48.161, 11.587], note: "Taverns between Leopoldstrasse and the park." }
  - { name: Neuhausen, at: [48.156, 11.52], note: "Neighbourhood inns towards the palace canal." }
dayTrips:
  - { name: Neuschwanstein Castle, wiki: Neuschwanstein Castle, at: [47.5575, 10.7494], mode: rail, travelMinutes: 150, minutes: 240, fare: 34, fee: 24, closed: [], note: "Ludwig II's mountain castle; reserve the tour and allow for the uphill walk." }
  - { name: Dachau Memorial, wiki: Dachau concentration camp, at: [48.2703, 11.4681], mode: rail, travelMinutes: 45, minutes: 210, fare: 12, fee: 0, closed: [], note: "The first major Nazi camp; not advised for children under 13." }
  - { name: Salzburg, wiki: Salzburg, at: [47.799, 13.045], mode: rail, travelMinutes: 110, minutes: 330, fare: 34, fee: 0, closed: [], note: "Mozart's baroque town under its fortress; carry your passport." }
tips:
  - "Shops shut by 20:00 and all day on Sunday."
  - "You may bring your own food to the self-service part of a beer garden."
  - "The Bayern-Ticket covers regional trains for up to five people, from 09:00 on weekdays."
  - "Oktoberfest starts in September, and rooms cost two or three times as much."
  - "Several state museums charge one euro on Sunday."
  - "Weisswurst is eaten before noon, peeled, with sweet mustard."
