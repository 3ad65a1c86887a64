name: Rome
aliases: [Roma]
country: IT
center: [41.8967, 12.4822]
timeZone: Europe/Rome
currency: EUR
airports: [FCO, CIA]
getAround: transit
base: { name: Centro Storico, at: [41.8982, 12.4768] }
costs: { lunch: 18, dinner: 35, transitRide: 1.5, taxiKm: 1.4, room: 180 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: Colosseum, wiki: Colosseum, at: [41.8902, 12.4922], area: Ancient Rome, kind: ruins, minutes: 90, hours: "08:30-16:30", fee: 18, indoor: false, kids: true, best: morning, note: "Tickets are timed and carry your name; bring matching ID." }
  - { name: Vatican Museums, wiki: Vatican Museums, at: [41.9065, 12.4536], area: Vatican, kind: museum, minutes: 210, hours: "08:00-18:00", closed: [sun], fee: 25, indoor: true, kids: false, best: morning, closedDates: [easter, easter-monday, "01-06", "02-11", "03-19", "05-01", "06-29", "08-15", "11-01", "12-08", "12-26"], note: "Classical sculpture and the Raphael Rooms lead to the Sistine Chapel; book ahead." }
  - { name: St. Peter's Basilica, wiki: St. Peter's Basilica, at: [41.9022, 12.4539], area: Vatican, kind: worship, minutes: 100, hours: "07:00-18:30", fee: 0, indoor: true, kids: false, note: "Michelangelo's Pietà and Bernini's canopy; the dome climb costs extra." }
  - { name: Pantheon, wiki: "Pantheon, Rome", at: [41.8986, 12.4769], area: Centro Storico, kind: landmark, minutes: 35, hours: "09:00-19:00", fee: 7, indoor: true, kids: true, note: "Hadrian's concrete dome is still open to the sky; visits pause during Mass." }
  - { name: Roman Forum, wiki: Roman Forum, at: [41.8922, 12.4853], area: Ancient Rome, kind: ruins, minutes: 90, hours: "09:00-16:30", ticketWith: Colosseum, indoor: false, kids: false, note: "Follow the Via Sacra from the Arch of Titus to the Senate house." }
  - { name: Trevi Fountain, wiki: Trevi Fountain, at: [41.9009, 12.4833], area: Trevi and Spagna, kind: landmark, minutes: 20, indoor: false, kids: true, best: morning, note: "Free to see from the square; the steps by the basin need a small ticket by day." }
  - { name: Piazza Navona, wiki: Piazza Navona, at: [41.899, 12.4731], area: Centro Storico, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "Bernini's Four Rivers fountain stands on the track of Domitian's stadium." }
  - { name: Borghese Gallery, wiki: Galleria Borghese, at: [41.9142, 12.4921], area: Villa Borghese, kind: gallery, minutes: 120, hours: "09:00-19:00", closed: [mon], fee: 18, indoor: true, kids: false, note: "Bernini's Apollo and Daphne and a room of Caravaggios; reserved two-hour slots." }
  - { name: Spanish Steps, wiki: Spanish Steps, at: [41.906, 12.4828], area: Trevi and Spagna, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "Climb from the boat fountain to Trinità dei Monti; sitting on the steps is fined." }
  - { name: Palatine Hill, wiki: Palatine Hill, at: [41.8886, 12.4872], area: Ancient Rome, kind: ruins, minutes: 70, hours: "09:00-16:30", ticketWith: Colosseum, indoor: false, kids: false, note: "Emperors' palaces under umbrella pines, with a terrace above the Forum." }
  - { name: Trastevere, wiki: Trastevere, at: [41.8895, 12.4705], area: Trastevere, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: false, best: evening, note: "Cobbled lanes around Santa Maria, whose gold mosaics date from the 12th century." }
  - { name: Castel Sant'Angelo, wiki: Castel Sant'Angelo, at: [41.9031, 12.4663], area: Vatican, kind: castle, minutes: 90, hours: "09:00-19:30", closed: [mon], fee: 16, indoor: true, kids: true, note: "A spiral ramp climbs through Hadrian's tomb to papal rooms and a roof terrace." }
  - { name: Capitoline Museums, wiki: Capitoline Museums, at: [41.8931, 12.4826], area: Ancient Rome, kind: museum, minutes: 120, hours: "09:30-19:30", indoor: true, kids: false, note: "The bronze she-wolf, Marcus Aurelius on horseback and a gallery over the Forum." }
  - { name: Santa Maria Maggiore, wiki: Santa Maria Maggiore, at: [41.8976, 12.4985], area: Monti, kind: worship, minutes: 40, hours: "07:00-18:30", fee: 0, indoor: true, kids: false, note: "Fifth-century mosaics under a gilded ceiling, and the tomb of Pope Francis." }
  - { name: Victor Emmanuel II Monument, wiki: Victor Emmanuel II Monument, at: [41.8946, 12.4831], area: Ancient Rome, kind: viewpoint, minutes: 45, hours: "09:30-19:30", fee: 0, indoor: false, kids: false, note: "The lower terraces are free; a paid glass lift goes to the chariots on top." }
  - { name: Villa Borghese Gardens, wiki: Villa Borghese gardens, at: [41.9135, 12.4845], area: Villa Borghese, kind: park, minutes: 75, fee: 0, indoor: false, kids: true, note: "Hire a pedal cart or row on the lake, then leave by the Pincio terrace." }
  - { name: Campo de' Fiori, wiki: Campo de' Fiori, at: [41.8956, 12.4722], area: Centro Storico, kind: market, minutes: 25, hours: "08:00-14:00", closed: [sun], fee: 0, indoor: false, kids: false, best: morning, note: "Produce and flower stalls around the statue of Giordano Bruno." }
  - { name: Basilica of San Clemente, wiki: San Clemente al Laterano, at: [41.8894, 12.4975], area: Celio, kind: worship, minutes: 50, hours: "14:00-17:30", fee: 10, indoor: true, kids: false, note: "Descend through two churches to a Roman street and a shrine of Mithras." }
  - { name: Baths of Caracalla, wiki: Baths of Caracalla, at: [41.8792, 12.4931], area: Aventine, kind: ruins, minutes: 75, hours: "09:00-16:30", closed: [mon], fee: 8, indoor: false, kids: true, note: "Brick halls 30 metres high with mosaic floors, and seldom a queue." }
  - { name: St. John Lateran, wiki: Archbasilica of Saint John Lateran, at: [41.8859, 12.5057], area: Celio, kind: worship, minutes: 45, hours: "07:00-18:30", fee: 0, indoor: true, kids: false, note: "Rome's cathedral, with giant apostles in Borromini's nave." }
  - { name: Piazza del Popolo, wiki: Piazza del Popolo, at: [41.9107, 12.4764], area: Villa Borghese, kind: square, minutes: 30, fee: 0, indoor: false, kids: false, note: "An Egyptian obelisk, twin churches and two Caravaggios in Santa Maria del Popolo." }
  - { name: San Luigi dei Francesi, wiki: San Luigi dei Francesi, at: [41.8996, 12.4746], area: Centro Storico, kind: worship, minutes: 20, hours: "14:30-18:15", fee: 0, indoor: true, kids: false, note: "Caravaggio's three St Matthew canvases fill the last chapel on the left." }
  - { name: Appian Way, at: [41.8522, 12.5207], area: Appian Way, kind: ruins, minutes: 100, fee: 0, indoor: false, kids: true, note: "Walk or cycle on Roman paving past tombs, starting at that of Cecilia Metella." }
  - { name: Jewish Ghetto, wiki: Roman Ghetto, at: [41.8924, 12.4776], area: Centro Storico, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "See the Portico of Octavia, the Turtle Fountain and the Theatre of Marcellus." }
  - { name: Janiculum Terrace, wiki: Janiculum, at: [41.8915, 12.4613], area: Trastevere, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: false, best: sunset, note: "The centre's domes in one sweep from Garibaldi's statue; a cannon fires at noon." }
  - { name: Orange Garden, wiki: Giardino degli Aranci, at: [41.885, 12.4797], area: Aventine, kind: garden, minutes: 35, hours: "07:00-18:00", fee: 0, indoor: false, kids: false, best: sunset, note: "Terrace above the Tiber; up the street a keyhole frames St. Peter's dome." }
  - { name: Doria Pamphilj Gallery, wiki: Galleria Doria Pamphilj, at: [41.8978, 12.4813], area: Centro Storico, kind: gallery, minutes: 80, hours: "10:00-19:00", closed: [wed], indoor: true, kids: false, note: "A family palace hung to the ceiling, with Velázquez's Innocent X." }
  - { name: Catacombs of St. Callixtus, wiki: Catacomb of Callixtus, at: [41.8589, 12.5111], area: Appian Way, kind: ruins, minutes: 60, hours: "14:00-17:00", closed: [wed], fee: 10, indoor: true, kids: false, note: "Guided walk through early Christian tunnels to the crypt of the popes." }
  - { name: Sant'Ignazio, wiki: "Sant'Ignazio, Rome", at: [41.899, 12.4797], area: Centro Storico, kind: worship, minutes: 20, hours: "09:00-20:00", fee: 0, indoor: true, kids: false, note: "Stand on the floor marker to see Pozzo's flat painting turn into a dome." }
  - { name: San Pietro in Vincoli, wiki: San Pietro in Vincoli, at: [41.8938, 12.4931], area: Monti, kind: worship, minutes: 20, hours: "15:00-18:00", fee: 0, indoor: true, kids: false, note: "Michelangelo's horned Moses sits on the tomb of Julius II." }
  - { name: Trajan's Market, wiki: Trajan's Market, at: [41.8956, 12.4862], area: Monti, kind: ruins, minutes: 70, hours: "09:30-19:30", indoor: true, kids: false, note: "Multi-storey Roman halls and a paved street above the imperial forums." }
  - { name: Palazzo Barberini, wiki: Palazzo Barberini, at: [41.9032, 12.4901], area: Trevi and Spagna, kind: gallery, minutes: 90, hours: "10:00-19:00", closed: [mon], fee: 15, indoor: true, kids: false, note: "Raphael's Fornarina, Caravaggio's Judith and rival stairs by Bernini and Borromini." }
  - { name: Largo di Torre Argentina, wiki: Largo di Torre Argentina, at: [41.8954, 12.4769], area: Centro Storico, kind: ruins, minutes: 20, fee: 0, indoor: false, kids: true, note: "From the pavement, look down on four temples, Caesar's murder site and many cats." }
  - { name: Mouth of Truth, wiki: Bocca della Verità, at: [41.8881, 12.4815], area: Aventine, kind: landmark, minutes: 20, hours: "09:30-17:30", indoor: false, kids: true, note: "The marble mask said to bite liars hangs in the porch of Santa Maria in Cosmedin." }
  - { name: Palazzo Massimo, wiki: Palazzo Massimo alle Terme, at: [41.9014, 12.4983], area: Monti, kind: museum, minutes: 90, hours: "09:30-19:00", closed: [mon], indoor: true, kids: false, note: "The bronze Boxer and the painted garden room from Livia's villa." }
  - { name: St. Paul Outside the Walls, wiki: Basilica of Saint Paul Outside the Walls, at: [41.8587, 12.4773], area: Ostiense, kind: worship, minutes: 50, hours: "07:00-18:30", fee: 0, indoor: true, kids: false, note: "Eighty granite columns and a mosaic portrait of every pope." }
  - { name: Villa Farnesina, wiki: Villa Farnesina, at: [41.8936, 12.4675], area: Trastevere, kind: palace, minutes: 50, hours: "09:00-14:00", closed: [sun], indoor: true, kids: false, best: morning, note: "A banker's riverside villa frescoed by Raphael with Galatea, Cupid and Psyche." }
  - { name: Capuchin Crypt, wiki: Capuchin Crypt, at: [41.9049, 12.4886], area: Trevi and Spagna, kind: museum, minutes: 40, hours: "10:00-19:00", indoor: true, kids: false, note: "Small chapels decorated with the bones of some 3,700 friars; no photographs." }
  - { name: Circus Maximus, wiki: Circus Maximus, at: [41.8859, 12.4857], area: Aventine, kind: ruins, minutes: 20, fee: 0, indoor: false, kids: true, note: "Walk the grassed chariot track below the Palatine's palace walls." }
  - { name: Tiber Island, wiki: Tiber Island, at: [41.8906, 12.4775], area: Trastevere, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "Cross by the Ponte Fabricio, which has carried walkers since 62 BC." }
  - { name: Ara Pacis, wiki: Ara Pacis, at: [41.9061, 12.4755], area: Trevi and Spagna, kind: museum, minutes: 45, hours: "09:30-19:30", indoor: true, kids: false, note: "Augustus's marble altar, carved with his family in procession." }
  - { name: Centrale Montemartini, wiki: Centrale Montemartini, at: [41.8669, 12.4782], area: Ostiense, kind: museum, minutes: 70, hours: "09:00-19:00", closed: [mon], indoor: true, kids: false, note: "Roman statues stand among the diesel engines of an old power station." }
foodAreas:
  - { name: Trastevere, at: [41.8895, 12.471], note: "Supplì, thin pizza and cacio e pepe; quieter east of the main avenue." }
  - { name: Monti, at: [41.895, 12.491], note: "Wine bars and trattorias ten minutes from the Colosseum." }
  - { name: Testaccio, at: [41.879, 12.476], note: "Market sandwiches by day; oxtail and carbonara at night." }
  - { name: the Jewish Ghetto, at: [41.8925, 12.4775], note: "Fried artichokes; kosher places shut Friday night and Saturday lunchtime." }
  - { name: the Navona lanes, at: [41.898, 12.4705], note: "Pizza and pasta along Via del Governo Vecchio." }
  - { name: Prati, at: [41.9075, 12.461], note: "Pizza by the slice and local lunch rooms north of the Vatican queues." }
  - { name: the Tridente, at: [41.906, 12.4795], note: "Fresh pasta counters and wine bars around Via della Croce." }
  - { name: Celio, at: [41.8888, 12.497], note: "Small trattorias on the streets behind the Colosseum." }
  - { name: Garbatella, at: [41.863, 12.486], note: "Roman home cooking among 1920s garden courtyards." }
dayTrips:
  - { name: Ostia Antica, wiki: Ostia Antica, at: [41.7558, 12.2917], mode: rail, travelMinutes: 45, minutes: 210, fare: 3, fee: 18, closed: [mon], note: "Rome's port town, with a theatre, baths, apartment blocks and a bar counter." }
  - { name: Tivoli, wiki: "Tivoli, Lazio", at: [41.9633, 12.7958], mode: rail, travelMinutes: 60, minutes: 330, fare: 6, fee: 27, closed: [mon], note: "The fountains of Villa d'Este, then a local bus to Hadrian's Villa." }
  - { name: Orvieto, wiki: Orvieto, at: [42.717, 12.1133], mode: rail, travelMinutes: 80, minutes: 300, fare: 20, fee: 8, closed: [], note: "A funicular climbs to the striped cathedral, Etruscan caves and a double-stair well." }
  - { name: Castel Gandolfo, wiki: Castel Gandolfo, at: [41.7469, 12.6503], mode: rail, travelMinutes: 45, minutes: 240, fare: 5, closed: [sun], note: "The popes' summer palace and gardens above a crater lake you can swim in." }
dayTripSights:
  - { name: Villa d'Este, wiki: "Villa d'Este", at: [41.9633, 12.7958], area: Tivoli, kind: garden, minutes: 110, hours: "09:00-17:00", closed: [mon], fee: 15, indoor: false, kids: true, note: "Hundreds of fountains down a hillside, all worked by gravity." }
  - { name: Hadrian's Villa, wiki: "Hadrian's Villa", at: [41.9431, 12.7746], area: Tivoli, kind: ruins, minutes: 150, hours: "09:00-17:00", fee: 12, best: morning, indoor: false, kids: true, note: "An emperor's estate the size of a town; make for the Canopus pool." }
tips:
  - "Colosseum tickets go on sale 30 days ahead on the official site and sell out quickly."
  - "Cover shoulders and knees for St. Peter's, the Sistine Chapel and other churches."
  - "Refill a bottle at the iron street fountains called nasoni; the water is drinkable."
  - "Tap a contactless card on buses and the metro, using one card per person."
  - "Coffee costs much less standing at the bar than at a table."
  - "St. Peter's is usually shut to visitors on Wednesday morning for the papal audience."
  - "Many smaller churches close from about 12:30 until 15:00 or 16:00."
  - "Official white taxis charge a fixed fare from both airports to anywhere inside the Aurelian Walls."
  - "Watch your pockets on bus 64 and metro line A around Termini."
  - "Many family restaurants close for a week or two around 15 August."
