name: Florence
aliases: [Firenze]
country: IT
center: [43.7714, 11.2542]
timeZone: Europe/Rome
currency: EUR
airports: [FLR, PSA]
getAround: transit
base: { name: Duomo, at: [43.7725, 11.254] }
costs: { lunch: 18, dinner: 36, transitRide: 1.7, taxiKm: 1.4, room: 180 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Uffizi Gallery, wiki: Uffizi, at: [43.7684, 11.2556], area: Signoria, kind: gallery, minutes: 170, hours: "08:15-18:30", closed: [mon], fee: 29, indoor: true, kids: false, note: "Botticelli's Venus, Leonardo and Caravaggio; reserve a time." }
  - { name: Florence Cathedral, wiki: Florence Cathedral, at: [43.7731, 11.256], area: Duomo, kind: worship, minutes: 100, hours: "10:15-15:45", closed: [sun], fee: 30, indoor: true, kids: false, note: "The nave is free; the pass adds a booked climb inside Brunelleschi's dome." }
  - { name: Accademia Gallery, wiki: Galleria dell'Accademia, at: [43.7768, 11.2587], area: San Lorenzo, kind: gallery, minutes: 70, hours: "08:15-18:50", closed: [mon], fee: 20, indoor: true, kids: false, best: morning, note: "Michelangelo's unfinished Prisoners line the way to David." }
  - { name: Ponte Vecchio, wiki: Ponte Vecchio, at: [43.768, 11.2531], area: Signoria, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: true, note: "Goldsmiths' shops hang over the Arno beneath the Medici's corridor." }
  - { name: Piazzale Michelangelo, wiki: Piazzale Michelangelo, at: [43.7629, 11.265], area: Oltrarno, kind: viewpoint, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Climb through the rose garden for the dome, towers and bridges." }
  - { name: Piazza della Signoria, wiki: Piazza della Signoria, at: [43.7696, 11.2556], area: Signoria, kind: square, minutes: 25, fee: 0, indoor: false, kids: true, note: "Cellini's Perseus stands in a free open-air loggia." }
  - { name: Palazzo Vecchio, wiki: Palazzo Vecchio, at: [43.7693, 11.2562], area: Signoria, kind: palace, minutes: 90, hours: "09:00-14:00", indoor: true, kids: true, note: "Vasari's battle hall, Medici apartments and a map room." }
  - { name: Pitti Palace, wiki: Palazzo Pitti, at: [43.7652, 11.25], area: Oltrarno, kind: palace, minutes: 120, hours: "08:15-18:30", closed: [mon], fee: 19, indoor: true, kids: false, note: "Raphaels and Titians hung frame to frame in the grand dukes' rooms." }
  - { name: Santa Croce, wiki: "Santa Croce, Florence", at: [43.7685, 11.2623], area: Santa Croce, kind: worship, minutes: 70, hours: "12:30-17:30", fee: 10, indoor: true, kids: false, note: "Giotto frescoes and the tombs of Michelangelo and Galileo." }
  - { name: Boboli Gardens, wiki: Boboli Gardens, at: [43.7625, 11.2483], area: Oltrarno, kind: garden, minutes: 80, hours: "08:15-16:30", fee: 13, indoor: false, kids: true, note: "Steep cypress avenues, fountains and a dripping grotto." }
  - { name: Baptistery, wiki: Florence Baptistery, at: [43.7732, 11.255], area: Duomo, kind: worship, minutes: 25, hours: "08:30-19:00", ticketWith: Florence Cathedral, indoor: true, kids: false, note: "Marble octagon with bronze doors; the vault mosaics are under restoration." }
  - { name: Opera del Duomo Museum, wiki: "Museo dell'Opera del Duomo (Florence)", at: [43.7731, 11.2578], area: Duomo, kind: museum, minutes: 75, hours: "08:30-19:00", ticketWith: Florence Cathedral, indoor: true, kids: false, note: "Ghiberti's original Gates of Paradise and Michelangelo's late Pietà." }
  - { name: Medici Chapels, wiki: Medici Chapels, at: [43.775, 11.2535], area: San Lorenzo, kind: museum, minutes: 50, hours: "08:15-18:50", indoor: true, kids: false, note: "Michelangelo's Night and Day, past an inlaid mausoleum; check the closing day." }
  - { name: Bargello, wiki: Bargello, at: [43.7704, 11.258], area: Santa Croce, kind: museum, minutes: 75, hours: "08:15-13:50", closed: [mon], indoor: true, kids: false, note: "Donatello's bronze David in the medieval prison." }
  - { name: Mercato Centrale, wiki: "Mercato Centrale (Florence)", at: [43.7766, 11.2532], area: San Lorenzo, kind: market, minutes: 45, hours: "09:00-22:00", fee: 0, indoor: true, kids: true, note: "Morning produce and tripe rolls below; an all-day food hall above." }
  - { name: Santa Maria Novella, wiki: Santa Maria Novella, at: [43.7746, 11.2494], area: San Lorenzo, kind: worship, minutes: 55, hours: "13:00-17:00", indoor: true, kids: false, note: "Masaccio's Trinity and Ghirlandaio's chapel behind Alberti's façade." }
  - { name: San Miniato al Monte, wiki: San Miniato al Monte, at: [43.7595, 11.265], area: Oltrarno, kind: worship, minutes: 35, fee: 0, indoor: true, kids: false, note: "Romanesque hilltop church with a zodiac floor; shut over lunch." }
  - { name: Museo Galileo, wiki: Museo Galileo, at: [43.7677, 11.2559], area: Signoria, kind: museum, minutes: 65, hours: "09:30-13:00", indoor: true, kids: true, note: "His telescopes, his finger and the Medici's globes." }
foodAreas:
  - { name: Santo Spirito, at: [43.7667, 11.2475], note: "Ribollita and steak around a lively square." }
  - { name: San Lorenzo, at: [43.7765, 11.2535], note: "Market trattorias and lampredotto stands." }
  - { name: Sant'Ambrogio, at: [43.7705, 11.2665], note: "Lunch counters in and around the residents' market." }
  - { name: Santa Croce, at: [43.768, 11.2585], note: "Stuffed schiacciata on Via dei Neri." }
  - { name: San Niccolò, at: [43.7645, 11.2615], note: "Wine bars at the foot of the Piazzale steps." }
dayTrips:
  - { name: Siena, wiki: Siena, at: [43.3184, 11.3316], mode: bus, travelMinutes: 75, minutes: 330, fare: 19, fee: 16, closed: [], note: "The shell-shaped Campo and a striped cathedral with an inlaid floor." }
  - { name: Pisa, wiki: Leaning Tower of Pisa, at: [43.723, 10.3966], mode: rail, travelMinutes: 65, minutes: 240, fare: 19, fee: 20, closed: [], note: "Book the tower climb and see the cathedral and baptistery beside it." }
  - { name: Lucca, wiki: Lucca, at: [43.843, 10.505], mode: rail, travelMinutes: 80, minutes: 300, fare: 17, fee: 0, closed: [], note: "Cycle the tree-lined walls and climb a tower topped with oaks." }
  - { name: San Gimignano, wiki: San Gimignano, at: [43.4677, 11.0432], mode: bus, travelMinutes: 95, minutes: 240, fare: 16, fee: 0, closed: [], note: "Fourteen medieval towers above vineyards; change buses at Poggibonsi." }
tips:
  - "Reserve the Uffizi, Accademia and dome climb weeks ahead in season."
  - "Bistecca is priced by the kilo, served rare and meant for sharing."
  - "Tram T2 links the airport and the centre in about 20 minutes."
  - "Cameras fine any unregistered car entering the central ZTL zone."
  - "Cover shoulders and knees in churches."
  - "The Uffizi, Accademia and Pitti all close on Monday."
