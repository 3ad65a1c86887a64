name: Salzburg
country: AT
center: [47.8, 13.044]
timeZone: Europe/Vienna
currency: EUR
airports: [SZG]
getAround: transit
base: { name: Altstadt, at: [47.8005, 13.044] }
costs: { lunch: 20, dinner: 38, transitRide: 2.6, taxiKm: 2.2, room: 180 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Hohensalzburg Fortress, wiki: Hohensalzburg Fortress, at: [47.795, 13.0475], area: Altstadt, kind: castle, minutes: 130, hours: "09:30-17:00", fee: 19, indoor: false, kids: true, note: "Ride the funicular to the archbishops' stronghold and its Alpine view." }
  - { name: Mirabell Gardens, wiki: Mirabell Palace, at: [47.8055, 13.0418], area: Neustadt, kind: garden, minutes: 45, fee: 0, indoor: false, kids: true, note: "Parterres aimed at the fortress, with the Do-Re-Mi steps." }
  - { name: Mozart's Birthplace, wiki: Mozart's birthplace, at: [47.8, 13.0436], area: Altstadt, kind: museum, minutes: 55, hours: "09:00-17:30", fee: 15, indoor: true, kids: false, note: "The family flat, with his childhood violin." }
  - { name: Salzburg Cathedral, wiki: Salzburg Cathedral, at: [47.7979, 13.0467], area: Altstadt, kind: worship, minutes: 35, hours: "13:00-17:00", indoor: true, kids: false, note: "Early baroque dome, several organs and Mozart's font." }
  - { name: Getreidegasse, wiki: Getreidegasse, at: [47.8003, 13.042], area: Altstadt, kind: street, minutes: 35, fee: 0, indoor: false, kids: false, note: "Wrought-iron shop signs and passages into arcaded courts." }
  - { name: Hellbrunn Palace, wiki: Hellbrunn Palace, at: [47.7622, 13.0608], area: Hellbrunn, kind: palace, minutes: 140, hours: "09:30-17:30", indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9, 10], note: "An archbishop's trick fountains still soak his guests." }
  - { name: St Peter's Abbey, wiki: "St Peter's Abbey, Salzburg", at: [47.7968, 13.0447], area: Altstadt, kind: worship, minutes: 40, hours: "08:00-18:00", fee: 0, indoor: false, kids: false, note: "A flowered cemetery under chapels cut into the cliff." }
  - { name: DomQuartier, wiki: Salzburg Residenz, at: [47.7985, 13.0458], area: Altstadt, kind: palace, minutes: 100, hours: "10:00-17:00", closed: [tue], indoor: true, kids: false, note: "One circuit links state rooms, paintings and the cathedral organ loft." }
  - { name: Mönchsberg, wiki: Mönchsberg, at: [47.8005, 13.0383], area: Altstadt, kind: viewpoint, minutes: 65, fee: 0, indoor: false, kids: false, best: sunset, note: "Take the lift or stairs to a terrace, then the wooded ridge path." }
  - { name: Mozart Residence, wiki: Tanzmeisterhaus, at: [47.8027, 13.0437], area: Neustadt, kind: museum, minutes: 50, hours: "09:00-17:30", fee: 15, indoor: true, kids: false, note: "His fortepiano, in the family's larger second home." }
  - { name: Residenzplatz, wiki: Residenzplatz, at: [47.7986, 13.0467], area: Altstadt, kind: square, minutes: 20, fee: 0, indoor: false, kids: true, note: "Marble sea horses spout beneath a 35-bell carillon." }
  - { name: Untersberg cable car, at: [47.7255, 13.042], area: Grödig, kind: viewpoint, minutes: 150, hours: "09:00-16:00", indoor: false, kids: true, note: "Rise to 1,776 metres; it closes for servicing in spring and autumn." }
  - { name: Kapuzinerberg, wiki: Kapuzinerberg, at: [47.803, 13.049], area: Neustadt, kind: viewpoint, minutes: 60, fee: 0, indoor: false, kids: false, note: "Climb from Linzergasse to the monastery bastion facing the old town." }
  - { name: Haus der Natur, wiki: Haus der Natur Salzburg, at: [47.8018, 13.0393], area: Altstadt, kind: museum, minutes: 120, hours: "09:00-17:00", indoor: true, kids: true, note: "Aquarium, reptiles and a floor of experiments." }
  - { name: Nonnberg Abbey, wiki: Nonnberg Abbey, at: [47.796, 13.0517], area: Altstadt, kind: worship, minutes: 25, hours: "07:00-17:00", fee: 0, indoor: true, kids: false, note: "Maria von Trapp's convent, with Romanesque frescoes under the choir." }
  - { name: Augustiner brewery, at: [47.8057, 13.033], area: Mülln, kind: landmark, minutes: 75, hours: "15:00-23:00", fee: 0, indoor: true, kids: false, best: evening, note: "Rinse a stone mug and have it filled from a wooden barrel." }
foodAreas:
  - { name: the Altstadt, at: [47.7995, 13.0435], note: "Bosna sausages, dumplings and Salzburger Nockerl." }
  - { name: the Linzergasse area, at: [47.8035, 13.047], note: "Inns at gentler prices across the river." }
  - { name: Mülln, at: [47.8057, 13.033], only: dinner, note: "Roast pork and radish from the beer-hall stalls." }
  - { name: the Kaiviertel, at: [47.7975, 13.05], note: "Quiet cafés beneath the fortress." }
  - { name: the Andräviertel, at: [47.807, 13.044], note: "Bistros and the Thursday Schranne market." }
dayTrips:
  - { name: Hallstatt, wiki: Hallstatt, at: [47.5622, 13.6493], mode: bus, travelMinutes: 135, minutes: 240, fare: 40, fee: 0, closed: [], note: "Lakeside salt village squeezed under a mountain; arrive early." }
  - { name: Königssee, wiki: Königssee, at: [47.588, 12.989], mode: bus, travelMinutes: 75, minutes: 300, fare: 16, fee: 28, closed: [], note: "Electric boats glide to St Bartholomä in Bavaria; take your passport." }
  - { name: Werfen, wiki: Hohenwerfen Castle, at: [47.4825, 13.1886], mode: rail, travelMinutes: 45, minutes: 330, fare: 26, closed: [mon], note: "A falconry castle and a giant ice cave, both open May to October." }
tips:
  - "Overnight guests get a regional transit ticket from their hotel."
  - "The Salzburg Card covers most sights and lifts and pays off in a busy day."
  - "The festival fills rooms from late July through August."
  - "Most shops close on Sunday."
  - "Summer is the wettest season, so carry an umbrella."
  - "The original Mozartkugel comes in silver and blue foil."
