name: Edinburgh
country: GB
center: [55.952, -3.193]
timeZone: Europe/London
currency: GBP
airports: [EDI]
getAround: transit
base: { name: Old Town, at: [55.95, -3.189] }
costs: { lunch: 16, dinner: 34, transitRide: 2.2, taxiKm: 2.2, room: 170 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Edinburgh Castle, wiki: Edinburgh Castle, at: [55.9486, -3.2004], area: Old Town, kind: castle, minutes: 150, hours: "09:30-17:00", fee: 22, indoor: false, kids: true, best: morning, note: "Scotland's crown jewels, Mons Meg and a gun fired at one o'clock." }
  - { name: Royal Mile, wiki: Royal Mile, at: [55.9505, -3.1856], area: Old Town, kind: street, minutes: 60, fee: 0, indoor: false, kids: true, note: "Walk downhill from the castle, ducking into the narrow closes." }
  - { name: Arthur's Seat, wiki: Arthur's Seat, at: [55.9441, -3.1618], area: Holyrood, kind: nature, minutes: 130, fee: 0, indoor: false, kids: true, note: "A rough 45-minute climb up an old volcano; wear proper shoes." }
  - { name: National Museum of Scotland, wiki: National Museum of Scotland, at: [55.947, -3.19], area: Old Town, kind: museum, minutes: 140, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, note: "Lewis chessmen, Dolly the sheep and a roof terrace." }
  - { name: Palace of Holyroodhouse, wiki: Holyrood Palace, at: [55.9527, -3.1723], area: Holyrood, kind: palace, minutes: 90, hours: "09:30-16:30", closed: [tue, wed], fee: 22, indoor: true, kids: false, note: "Mary, Queen of Scots' chambers and a roofless abbey." }
  - { name: Calton Hill, wiki: Calton Hill, at: [55.9553, -3.1825], area: New Town, kind: viewpoint, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Ten minutes' climb to an unfinished Parthenon and the skyline view." }
  - { name: St Giles' Cathedral, wiki: St Giles' Cathedral, at: [55.9495, -3.1909], area: Old Town, kind: worship, minutes: 30, hours: "13:00-17:00", indoor: true, kids: false, note: "Find the bagpiping angel in the carved Thistle Chapel." }
  - { name: Royal Yacht Britannia, wiki: HMY Britannia, at: [55.9822, -3.1773], area: Leith, kind: museum, minutes: 110, hours: "10:00-16:00", indoor: true, kids: true, note: "Five decks of the late Queen's ship, at the end of a tram ride." }
  - { name: Mary King's Close, wiki: Mary King's Close, at: [55.95, -3.1904], area: Old Town, kind: museum, minutes: 65, hours: "10:00-17:00", indoor: true, kids: false, note: "A guided walk down a 17th-century street sealed under the City Chambers." }
  - { name: Scottish National Gallery, wiki: Scottish National Gallery, at: [55.9509, -3.1957], area: New Town, kind: gallery, minutes: 80, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "Titian, Vermeer and the skating minister." }
  - { name: Victoria Street, at: [55.9486, -3.1937], area: Old Town, kind: street, minutes: 30, fee: 0, indoor: false, kids: false, note: "Painted shopfronts curve down to the Grassmarket's pubs." }
  - { name: Dean Village, wiki: Dean Village, at: [55.9523, -3.218], area: Stockbridge, kind: neighbourhood, minutes: 50, fee: 0, indoor: false, kids: false, note: "Mill houses in a gorge, with a riverside path to Stockbridge." }
  - { name: Princes Street Gardens, wiki: Princes Street Gardens, at: [55.9508, -3.199], area: New Town, kind: garden, minutes: 35, fee: 0, indoor: false, kids: true, note: "A drained loch below the castle, by the Scott Monument." }
  - { name: Greyfriars Kirkyard, wiki: Greyfriars Kirkyard, at: [55.9467, -3.1922], area: Old Town, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "Covenanters' prison, carved skulls and the loyal terrier's grave." }
  - { name: Royal Botanic Garden, wiki: Royal Botanic Garden Edinburgh, at: [55.965, -3.209], area: Stockbridge, kind: garden, minutes: 90, hours: "10:00-16:00", fee: 0, indoor: false, kids: true, note: "Rock garden, Chinese hillside and redwoods." }
  - { name: Camera Obscura, wiki: "Camera Obscura, Edinburgh", at: [55.949, -3.1956], area: Old Town, kind: amusement, minutes: 90, hours: "09:30-19:00", indoor: true, kids: true, note: "Five floors of illusions under a Victorian periscope." }
foodAreas:
  - { name: the Old Town, at: [55.948, -3.193], note: "Haggis, pies and whisky pubs." }
  - { name: the New Town, at: [55.954, -3.199], note: "Seafood and bistros on Thistle Street." }
  - { name: Stockbridge, at: [55.9585, -3.209], note: "Bakeries, cheese shops and a Sunday market." }
  - { name: Leith, at: [55.976, -3.17], note: "Fish restaurants along the Shore." }
  - { name: the Canongate, at: [55.9515, -3.179], only: lunch, note: "Soup and scones near the palace." }
dayTrips:
  - { name: Stirling Castle, wiki: Stirling Castle, at: [56.1239, -3.9478], mode: rail, travelMinutes: 55, minutes: 270, fare: 14, fee: 19, closed: [], note: "The Stewarts' repainted Renaissance palace on a crag." }
  - { name: North Berwick, wiki: North Berwick, at: [56.058, -2.717], mode: rail, travelMinutes: 35, minutes: 270, fare: 10, fee: 0, closed: [], note: "Beaches and summer boats to the Bass Rock gannets." }
  - { name: Rosslyn Chapel, wiki: Rosslyn Chapel, at: [55.8554, -3.1602], mode: bus, travelMinutes: 50, minutes: 150, fare: 5, fee: 12, closed: [], note: "Densely carved 15th-century chapel above a wooded glen." }
  - { name: Glasgow, wiki: Glasgow, at: [55.861, -4.25], mode: rail, travelMinutes: 50, minutes: 360, fare: 18, fee: 0, closed: [], note: "Kelvingrove, the cathedral and Mackintosh's tea rooms." }
tips:
  - "Book rooms months ahead for August's festivals and Hogmanay."
  - "Tap a bank card on Lothian buses for capped daily fares."
  - "The tram and Airlink 100 both reach the airport in about 30 minutes."
  - "Old Town streets cross at different levels, so expect stairs the map hides."
  - "Castle tickets often sell out in summer."
  - "It is dark by 16:00 in December; do hill walks early."
