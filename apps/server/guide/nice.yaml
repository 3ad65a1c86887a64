name: Nice
aliases: [Nizza]
country: FR
center: [43.699, 7.27]
timeZone: Europe/Paris
currency: EUR
airports: [NCE]
getAround: transit
base: { name: Place Masséna, at: [43.6975, 7.27] }
costs: { lunch: 21, dinner: 38, transitRide: 1.7, taxiKm: 2.2, room: 160 }
meals: { lunch: "12:30", dinner: "20:00" }
sights:
  - { name: Promenade des Anglais, wiki: Promenade des Anglais, at: [43.6945, 7.261], area: Seafront, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "Walk the bay past blue chairs and the Negresco's pink dome." }
  - { name: Vieux Nice, at: [43.6972, 7.277], area: Vieux Nice, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: true, note: "Tall ochre lanes around the cathedral, with socca and ice cream." }
  - { name: Castle Hill, wiki: Castle of Nice, at: [43.6952, 7.2805], area: Vieux Nice, kind: viewpoint, minutes: 70, hours: "08:30-18:00", fee: 0, indoor: false, kids: true, note: "Stairs or a lift lead to a waterfall and views of bay and port." }
  - { name: Cours Saleya, at: [43.6955, 7.275], area: Vieux Nice, kind: market, minutes: 40, hours: "07:00-13:00", fee: 0, indoor: false, kids: false, best: morning, note: "Flowers and produce, replaced by antiques on Monday." }
  - { name: Chagall Museum, wiki: Musée Marc Chagall, at: [43.7091, 7.2695], area: Cimiez, kind: gallery, minutes: 70, hours: "10:00-17:00", closed: [tue], indoor: true, kids: false, note: "Seventeen large biblical canvases; it may close over lunch." }
  - { name: Matisse Museum, wiki: "Musée Matisse (Nice)", at: [43.7194, 7.2762], area: Cimiez, kind: gallery, minutes: 75, hours: "10:00-17:00", closed: [tue], fee: 12, indoor: true, kids: false, note: "Cut-outs, bronzes and his own props, in a red villa among olives." }
  - { name: Place Masséna, wiki: Place Masséna, at: [43.6974, 7.2702], area: Seafront, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "Red arcades, chequered paving and seven figures that glow at night." }
  - { name: Villa Ephrussi de Rothschild, wiki: Villa Ephrussi de Rothschild, at: [43.6967, 7.3285], area: Cap Ferrat, kind: garden, minutes: 120, hours: "10:00-18:00", fee: 18, indoor: false, kids: false, months: [2, 3, 4, 5, 6, 7, 8, 9, 10], note: "Nine gardens and musical fountains with sea on both sides." }
  - { name: Russian Cathedral, wiki: "Russian Orthodox Cathedral, Nice", at: [43.7038, 7.2538], area: Libération, kind: worship, minutes: 30, indoor: true, kids: false, note: "Tiled onion domes built for the Tsar's wintering court." }
  - { name: Villefranche-sur-Mer, wiki: Villefranche-sur-Mer, at: [43.704, 7.3115], area: Cap Ferrat, kind: beach, minutes: 140, fee: 0, indoor: false, kids: true, note: "A sheltered beach and Cocteau's chapel, minutes away by train." }
  - { name: Port Lympia, wiki: Port of Nice, at: [43.696, 7.285], area: Port, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Painted fishing boats and antique dealers below red façades." }
  - { name: Palais Lascaris, wiki: Palais Lascaris, at: [43.6978, 7.2773], area: Vieux Nice, kind: palace, minutes: 40, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "Baroque staircase and rooms of antique instruments." }
  - { name: Promenade du Paillon, at: [43.6985, 7.2745], area: Seafront, kind: park, minutes: 35, hours: "07:00-21:00", fee: 0, indoor: false, kids: true, note: "Water jets and wooden sea creatures on a covered river." }
  - { name: Cimiez Monastery, at: [43.72, 7.279], area: Cimiez, kind: garden, minutes: 40, fee: 0, indoor: false, kids: false, note: "Rose terraces near the Roman arena and Matisse's grave." }
  - { name: Villa Masséna, at: [43.6953, 7.2588], area: Seafront, kind: museum, minutes: 55, hours: "11:00-18:00", closed: [tue], indoor: true, kids: false, note: "Belle Époque salons tell how the Riviera became a resort." }
  - { name: Mont Boron, at: [43.701, 7.3], area: Port, kind: nature, minutes: 90, fee: 0, indoor: false, kids: false, note: "Pine trails lead to Fort du Mont Alban between two bays." }
foodAreas:
  - { name: Vieux Nice, at: [43.697, 7.277], note: "Socca, stuffed vegetables and daube." }
  - { name: the Port, at: [43.6995, 7.284], note: "Bistros along Rue Bonaparte." }
  - { name: Libération, at: [43.71, 7.262], note: "Fish and pan bagnat around the market." }
  - { name: the Carré d'Or, at: [43.697, 7.265], note: "Brasseries and fresh pasta." }
  - { name: Villefranche, at: [43.704, 7.312], note: "Seafood on the quay." }
dayTrips:
  - { name: Monaco, wiki: Monaco, at: [43.7311, 7.42], mode: rail, travelMinutes: 25, minutes: 330, fare: 13, fee: 22, closed: [], essential: true, note: "The palace rock, the Oceanographic Museum and the casino square." }
  - { name: Èze, wiki: Èze, at: [43.728, 7.3617], mode: bus, travelMinutes: 35, minutes: 180, fare: 5, fee: 10, closed: [], note: "A perched village topped by a cactus garden." }
  - { name: Antibes, wiki: Antibes, at: [43.5808, 7.1283], mode: rail, travelMinutes: 25, minutes: 300, fare: 12, fee: 12, closed: [mon], note: "Ramparts, a covered market and Picasso's castle studio." }
  - { name: Menton, wiki: Menton, at: [43.775, 7.505], mode: rail, travelMinutes: 40, minutes: 270, fare: 14, fee: 0, closed: [], note: "Lemon-coloured old town and gardens by the Italian border." }
tips:
  - "Tram 2 runs from the airport to the centre and port."
  - "The beaches are pebbles, so bring water shoes."
  - "Coastal trains are quicker than buses or driving."
  - "City museums mostly close on Tuesday."
  - "The Cuisine Nissarde label marks restaurants cooking local recipes."
  - "Rooms fill for February's carnival and the Monaco Grand Prix."
