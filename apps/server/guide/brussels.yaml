name: Brussels
aliases: [Bruxelles, Brussel]
country: BE
center: [50.8467, 4.3525]
timeZone: Europe/Brussels
currency: EUR
airports: [BRU, CRL]
getAround: transit
base: { name: Grand-Place, at: [50.8467, 4.3525] }
costs: { lunch: 19, dinner: 38, transitRide: 2.4, taxiKm: 2.3, room: 150 }
meals: { lunch: "12:30", dinner: "19:30" }
sights:
  - { name: Grand-Place, wiki: Grand-Place, at: [50.8467, 4.3524], area: Grand-Place, kind: square, minutes: 40, fee: 0, indoor: false, kids: true, note: "Gilded guild houses face the Gothic town hall; return after dark." }
  - { name: Atomium, wiki: Atomium, at: [50.8949, 4.3415], area: Heysel, kind: landmark, minutes: 90, hours: "10:00-18:00", fee: 17, indoor: true, kids: true, note: "Escalators run through the tubes of a giant iron crystal from 1958." }
  - { name: Old Masters Museum, wiki: Oldmasters Museum, at: [50.8418, 4.358], area: Royal Quarter, kind: gallery, minutes: 100, hours: "11:00-17:00", closed: [mon], indoor: true, kids: false, note: "A room of Bruegels, huge Rubens and David's Marat." }
  - { name: Royal Saint-Hubert Galleries, wiki: Royal Saint-Hubert Galleries, at: [50.8478, 4.355], area: Grand-Place, kind: street, minutes: 25, fee: 0, indoor: true, kids: false, note: "Glass-roofed arcade of 1847, lined with chocolate makers." }
  - { name: Magritte Museum, wiki: Magritte Museum, at: [50.8425, 4.359], area: Royal Quarter, kind: gallery, minutes: 80, hours: "11:00-17:00", closed: [mon], indoor: true, kids: false, note: "Three floors of bowler hats, doves and night under blue skies." }
  - { name: Manneken Pis, wiki: Manneken Pis, at: [50.845, 4.35], area: Grand-Place, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: true, note: "The very small fountain boy is often dressed in costume." }
  - { name: Brussels Cathedral, wiki: Cathedral of St. Michael and St. Gudula, at: [50.8478, 4.3601], area: Grand-Place, kind: worship, minutes: 30, fee: 0, indoor: true, kids: false, note: "Renaissance glass and a pulpit carved with the expulsion from Eden." }
  - { name: Mont des Arts, wiki: Mont des Arts, at: [50.8438, 4.3567], area: Royal Quarter, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, best: sunset, note: "Garden steps line up with the town hall spire." }
  - { name: Horta Museum, wiki: Horta Museum, at: [50.8242, 4.3555], area: Saint-Gilles, kind: museum, minutes: 60, hours: "14:00-17:30", closed: [mon], indoor: true, kids: false, note: "The architect's Art Nouveau home, down to the door handles; reserve." }
  - { name: Musical Instruments Museum, wiki: "Musical Instruments Museum, Brussels", at: [50.8428, 4.359], area: Royal Quarter, kind: museum, minutes: 80, hours: "10:00-17:00", closed: [mon], fee: 15, indoor: true, kids: true, note: "Hear the exhibits play, in an iron-and-glass former shop." }
  - { name: Comics Art Museum, wiki: Belgian Comic Strip Center, at: [50.8511, 4.3601], area: Grand-Place, kind: museum, minutes: 75, hours: "10:00-18:00", closed: [mon], fee: 14, indoor: true, kids: true, note: "Tintin and the Smurfs in a warehouse by Horta." }
  - { name: Sablon, wiki: "Sablon, Brussels", at: [50.8407, 4.355], area: Sablon, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "A lantern-like church, antique shops and a garden of guild statues." }
  - { name: Cinquantenaire, wiki: Cinquantenaire, at: [50.8406, 4.3925], area: European Quarter, kind: park, minutes: 50, fee: 0, indoor: false, kids: true, note: "A triple arch between halls of cars and aircraft." }
  - { name: Parlamentarium, wiki: Parlamentarium, at: [50.8401, 4.3743], area: European Quarter, kind: museum, minutes: 80, hours: "13:00-18:00", fee: 0, indoor: true, kids: true, note: "How the European Parliament works, in 24 languages; bring ID." }
  - { name: Jeu de Balle Market, wiki: Place du Jeu de Balle, at: [50.837, 4.3457], area: Sablon, kind: market, minutes: 45, hours: "09:00-14:00", fee: 0, indoor: false, kids: false, best: morning, note: "Daily flea market spread on the Marolles cobbles." }
  - { name: Museum of Natural Sciences, wiki: Museum of Natural Sciences, at: [50.8369, 4.3764], area: European Quarter, kind: museum, minutes: 110, hours: "10:00-17:00", closed: [mon], fee: 13, indoor: true, kids: true, note: "A herd of iguanodons found in a coal mine." }
  - { name: Mini-Europe, wiki: Mini-Europe, at: [50.8942, 4.3388], area: Heysel, kind: amusement, minutes: 100, hours: "10:00-18:00", indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9, 10, 11, 12], note: "Europe's monuments in miniature below the Atomium." }
foodAreas:
  - { name: Sainte-Catherine, at: [50.8507, 4.3475], note: "Mussels and shrimp croquettes on the old fish quays." }
  - { name: Saint-Géry, at: [50.848, 4.347], note: "Asian kitchens and beer cafés." }
  - { name: the Marolles, at: [50.838, 4.348], note: "Stoemp and carbonnade in plain brasseries." }
  - { name: Châtelain, at: [50.8245, 4.36], note: "Bistros near the Horta Museum." }
  - { name: the Place Jourdan area, at: [50.837, 4.3815], note: "Take your frites into the bars around the square." }
dayTrips:
  - { name: Bruges, wiki: Bruges, at: [51.2085, 3.225], mode: rail, travelMinutes: 60, minutes: 360, fare: 34, fee: 0, closed: [], note: "Canals, the belfry and Memling's panels." }
  - { name: Ghent, wiki: Ghent, at: [51.054, 3.722], mode: rail, travelMinutes: 35, minutes: 330, fare: 22, fee: 16, closed: [], note: "Van Eyck's altarpiece, the counts' castle and guild quays." }
  - { name: Antwerp, wiki: Antwerp, at: [51.2203, 4.401], mode: rail, travelMinutes: 45, minutes: 330, fare: 18, fee: 12, closed: [], note: "A palatial station and Rubens altarpieces in the cathedral." }
tips:
  - "Streets and stations have both French and Dutch names."
  - "Tap a bank card on the metro, trams and buses."
  - "Skip the touts of Rue des Bouchers and eat at Sainte-Catherine."
  - "Watch luggage closely at Midi and Nord stations."
  - "Charleroi airport is an hour away by coach."
  - "Abbey beers often exceed 8% alcohol."
