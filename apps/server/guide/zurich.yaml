name: Zurich
aliases: [Zürich]
country: CH
center: [47.373, 8.541]
timeZone: Europe/Zurich
currency: CHF
airports: [ZRH]
getAround: transit
base: { name: Altstadt, at: [47.3735, 8.5425] }
costs: { lunch: 30, dinner: 58, transitRide: 4.7, taxiKm: 4, room: 250 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Niederdorf, at: [47.3735, 8.544], area: Altstadt, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "Guild houses, fountains and Dada's birthplace on Spiegelgasse." }
  - { name: Grossmünster, wiki: Grossmünster, at: [47.3701, 8.544], area: Altstadt, kind: worship, minutes: 40, hours: "12:30-17:00", fee: 0, indoor: true, kids: false, note: "Zwingli's church, with agate windows; the tower climb costs extra." }
  - { name: Lake Zurich cruise, at: [47.3657, 8.5412], area: Lakeside, kind: nature, minutes: 100, fee: 9, indoor: false, kids: true, note: "Scheduled boats from Bürkliplatz make a short loop facing the Alps." }
  - { name: Kunsthaus, wiki: Kunsthaus Zürich, at: [47.3703, 8.5481], area: Altstadt, kind: gallery, minutes: 130, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Giacometti, Munch and Monet in two buildings joined by a tunnel." }
  - { name: Fraumünster, wiki: Fraumünster, at: [47.3697, 8.5412], area: Altstadt, kind: worship, minutes: 30, hours: "12:00-17:00", fee: 5, indoor: true, kids: false, note: "Chagall's five tall windows fill the choir." }
  - { name: Uetliberg, wiki: Uetliberg, at: [47.3495, 8.4914], area: Uetliberg, kind: viewpoint, minutes: 120, fee: 0, indoor: false, kids: true, note: "Take the S10 train, then walk ten minutes to the lake and Alpine view." }
  - { name: Swiss National Museum, wiki: Swiss National Museum, at: [47.3791, 8.5405], area: Altstadt, kind: museum, minutes: 110, hours: "10:00-17:00", closed: [mon], fee: 13, indoor: true, kids: true, note: "Panelled rooms, sledges and the making of the confederation." }
  - { name: Lindenhof, wiki: Lindenhof hill, at: [47.373, 8.5408], area: Altstadt, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: true, note: "Lime-shaded terrace on the Roman fort, with giant chess." }
  - { name: Bahnhofstrasse, wiki: Bahnhofstrasse, at: [47.372, 8.5385], area: Altstadt, kind: street, minutes: 35, fee: 0, indoor: false, kids: false, note: "Watches and chocolate from station to lake; detour up Augustinergasse." }
  - { name: Lindt Home of Chocolate, wiki: Lindt Home of Chocolate, at: [47.3183, 8.551], area: Kilchberg, kind: museum, minutes: 100, hours: "10:00-18:00", fee: 17, indoor: true, kids: true, note: "A nine-metre chocolate fountain and tastings; book well ahead." }
  - { name: Zurich Zoo, wiki: Zürich Zoologischer Garten, at: [47.386, 8.5745], area: Zürichberg, kind: zoo, minutes: 210, hours: "09:00-17:00", indoor: false, kids: true, note: "A Madagascar rainforest hall and swimming elephants." }
  - { name: Museum Rietberg, wiki: Rietberg Museum, at: [47.3589, 8.5303], area: Enge, kind: museum, minutes: 90, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Asian and African art in a villa park where Wagner stayed." }
  - { name: Polyterrasse, at: [47.3762, 8.5468], area: Altstadt, kind: viewpoint, minutes: 25, fee: 0, indoor: false, kids: true, best: sunset, note: "A little red funicular climbs to the university's terrace." }
  - { name: Zürich West, at: [47.387, 8.523], area: Zürich West, kind: neighbourhood, minutes: 65, fee: 0, indoor: false, kids: false, note: "Shops in viaduct arches and a tower of shipping containers." }
  - { name: FIFA Museum, wiki: FIFA Museum, at: [47.3634, 8.5317], area: Enge, kind: museum, minutes: 90, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "The World Cup trophy and a giant football pinball course." }
  - { name: Zürichhorn, wiki: Zürichhorn, at: [47.354, 8.552], area: Lakeside, kind: park, minutes: 60, fee: 0, indoor: false, kids: true, note: "Lakeside lawns with a Chinese garden and Le Corbusier's pavilion." }
foodAreas:
  - { name: Niederdorf, at: [47.374, 8.544], note: "Fondue and veal with rösti." }
  - { name: the Langstrasse quarter, at: [47.377, 8.527], note: "Cheaper kitchens from around the world." }
  - { name: Zürich West, at: [47.3875, 8.525], note: "A market hall and converted factories." }
  - { name: Seefeld, at: [47.363, 8.548], note: "Bratwurst at Bellevue and bistros behind the lake." }
  - { name: Enge, at: [47.364, 8.532], note: "Lunch spots around the station." }
dayTrips:
  - { name: Lucerne, wiki: Lucerne, at: [47.051, 8.307], mode: rail, travelMinutes: 45, minutes: 360, fare: 54, fee: 0, closed: [], note: "The Chapel Bridge, town walls and a paddle steamer." }
  - { name: Rhine Falls, wiki: Rhine Falls, at: [47.6778, 8.615], mode: rail, travelMinutes: 55, minutes: 180, fare: 45, fee: 5, closed: [], note: "Platforms and boats get close to the 150-metre-wide falls." }
  - { name: Rigi, wiki: Rigi, at: [47.0567, 8.4853], mode: rail, travelMinutes: 100, minutes: 270, fare: 120, fee: 0, closed: [], note: "Rack railway to a summit above three lakes; check the webcam first." }
tips:
  - "Buy tickets before boarding; the airport needs one more zone than the city."
  - "The street fountains run with drinking water."
  - "Supermarket restaurants serve the cheapest hot lunches."
  - "Shops close on Sunday except at the main station and airport."
  - "Swiss sockets are type J, and many EU roaming plans exclude Switzerland."
  - "In summer, swim from the lake and river baths called Badis."
