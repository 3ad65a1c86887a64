name: Venice
aliases: [Venezia]
country: IT
center: [45.4371, 12.3345]
timeZone: Europe/Rome
currency: EUR
airports: [VCE, TSF]
getAround: transit
base: { name: San Marco, at: [45.4355, 12.335] }
costs: { lunch: 22, dinner: 45, transitRide: 9.5, taxiKm: 8, room: 210 }
meals: { lunch: "12:30", dinner: "19:30" }
sights:
  - { name: St Mark's Basilica, wiki: St Mark's Basilica, at: [45.4345, 12.3397], area: San Marco, kind: worship, minutes: 65, hours: "14:00-17:00", fee: 10, indoor: true, kids: false, note: "Gold mosaics cover five domes; book online. Sunday visits start at 14:00." }
  - { name: Doge's Palace, wiki: Doge's Palace, at: [45.4337, 12.3404], area: San Marco, kind: palace, minutes: 130, hours: "09:00-18:00", fee: 35, indoor: true, kids: true, note: "Tintoretto's council hall, then over the Bridge of Sighs to the cells." }
  - { name: Piazza San Marco, wiki: Piazza San Marco, at: [45.4341, 12.3385], area: San Marco, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "Arcades, café orchestras and a clock struck by bronze giants." }
  - { name: Rialto Bridge, wiki: Rialto Bridge, at: [45.438, 12.3359], area: Rialto, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, note: "Watch the Grand Canal's traffic from the outer steps." }
  - { name: Gallerie dell'Accademia, wiki: Gallerie dell'Accademia, at: [45.4313, 12.3281], area: Dorsoduro, kind: gallery, minutes: 110, hours: "09:00-19:00", closed: [mon], indoor: true, kids: false, note: "Bellini, Giorgione's Tempest and Veronese's wall-sized feast." }
  - { name: Peggy Guggenheim Collection, wiki: Peggy Guggenheim Collection, at: [45.4308, 12.3315], area: Dorsoduro, kind: gallery, minutes: 85, hours: "10:00-18:00", closed: [tue], fee: 17, indoor: true, kids: false, note: "Pollock, Ernst and Magritte in her canal-side home." }
  - { name: St Mark's Campanile, wiki: St Mark's Campanile, at: [45.434, 12.339], area: San Marco, kind: viewpoint, minutes: 35, hours: "09:30-17:00", fee: 15, indoor: false, kids: true, note: "A lift goes to the bells for a view across the lagoon." }
  - { name: Scuola Grande di San Rocco, wiki: Scuola Grande di San Rocco, at: [45.4366, 12.3253], area: San Polo, kind: gallery, minutes: 60, hours: "09:30-17:30", indoor: true, kids: false, note: "Borrow a mirror to study Tintoretto's ceilings." }
  - { name: Frari, wiki: Santa Maria Gloriosa dei Frari, at: [45.4369, 12.3266], area: San Polo, kind: worship, minutes: 40, hours: "13:00-18:00", indoor: true, kids: false, note: "Titian's Assumption blazes over the altar of a great brick church." }
  - { name: Burano, wiki: Burano, at: [45.4853, 12.4167], area: Lagoon, kind: neighbourhood, minutes: 210, fee: 0, indoor: false, kids: true, ferry: true, note: "Brightly painted fishermen's houses; boat 12 leaves from Fondamente Nove." }
  - { name: Santa Maria della Salute, wiki: Santa Maria della Salute, at: [45.4307, 12.3348], area: Dorsoduro, kind: worship, minutes: 30, fee: 0, indoor: true, kids: false, note: "Octagonal plague church at the canal's mouth; shut from noon to mid-afternoon." }
  - { name: Rialto Market, at: [45.4396, 12.3342], area: Rialto, kind: market, minutes: 35, hours: "07:30-13:00", closed: [sun, mon], fee: 0, indoor: false, kids: false, best: morning, note: "Lagoon fish and island vegetables under a canal-side loggia." }
  - { name: Murano, wiki: Murano, at: [45.457, 12.353], area: Lagoon, kind: neighbourhood, minutes: 160, fee: 0, indoor: false, kids: true, ferry: true, note: "Watch glassblowers at work and see the mosaic floor of San Donato." }
  - { name: San Giorgio Maggiore, wiki: "San Giorgio Maggiore (church), Venice", at: [45.4293, 12.3432], area: San Marco, kind: worship, minutes: 70, hours: "09:00-18:00", fee: 0, indoor: true, kids: false, ferry: true, note: "Palladio's white church, one boat stop from St Mark's; the tower is extra." }
  - { name: Venetian Ghetto, wiki: Venetian Ghetto, at: [45.4453, 12.3265], area: Cannaregio, kind: neighbourhood, minutes: 55, fee: 0, indoor: false, kids: false, note: "The enclosure of 1516, with synagogues hidden on upper floors." }
  - { name: La Fenice, wiki: La Fenice, at: [45.4337, 12.3338], area: San Marco, kind: theatre, minutes: 45, hours: "09:30-18:00", indoor: true, kids: false, note: "The gilded opera house, rebuilt after the fire of 1996." }
  - { name: Ca' Rezzonico, wiki: Ca' Rezzonico, at: [45.4335, 12.3267], area: Dorsoduro, kind: palace, minutes: 75, hours: "10:00-17:00", closed: [tue], indoor: true, kids: false, note: "Tiepolo ceilings and 18th-century rooms on the Grand Canal." }
  - { name: Santi Giovanni e Paolo, wiki: "Santi Giovanni e Paolo, Venice", at: [45.4393, 12.3421], area: Castello, kind: worship, minutes: 35, hours: "12:00-18:00", indoor: true, kids: false, note: "Tombs of 25 doges, with Verrocchio's horseman outside." }
  - { name: Zattere, at: [45.4293, 12.3265], area: Dorsoduro, kind: street, minutes: 40, fee: 0, indoor: false, kids: true, best: sunset, note: "Sunny quay with gelato, and a gondola yard just up the San Trovaso canal." }
foodAreas:
  - { name: the Rialto lanes, at: [45.439, 12.333], note: "Cicchetti and small glasses of wine, taken standing." }
  - { name: Cannaregio, at: [45.4445, 12.331], note: "Canal-side bars on Fondamenta della Misericordia." }
  - { name: Dorsoduro, at: [45.4343, 12.3235], note: "Student prices on Campo Santa Margherita." }
  - { name: Castello, at: [45.437, 12.342], note: "Cuttlefish and sardines in saor near Santa Maria Formosa." }
  - { name: Burano, at: [45.485, 12.418], only: lunch, note: "Lagoon-fish risotto and butter biscuits." }
dayTrips:
  - { name: Padua, wiki: Padua, at: [45.4064, 11.8768], mode: rail, travelMinutes: 30, minutes: 330, fare: 10, fee: 16, closed: [], note: "Reserve Giotto's Scrovegni Chapel, then see the markets and St Anthony's." }
  - { name: Verona, wiki: Verona, at: [45.439, 10.9944], mode: rail, travelMinutes: 90, minutes: 330, fare: 21, fee: 12, closed: [mon], note: "The Roman arena and medieval squares in a bend of the Adige." }
tips:
  - "On listed spring and summer days visitors must register, and day trippers pay an access fee."
  - "A vaporetto day pass pays off from the third ride; line 1 runs the whole Grand Canal."
  - "Pack light, since most bridges have steps and the only taxis are costly boats."
  - "Gondola fares are set by the city per boat and rise in the evening."
  - "Picnicking on bridges or in St Mark's Square is fined."
  - "High tides can wet the lowest streets from October to January."
