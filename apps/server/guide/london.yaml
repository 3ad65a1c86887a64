name: London
country: GB
center: [51.5074, -0.1278]
timeZone: Europe/London
currency: GBP
airports: [LHR, LGW, STN, LTN, LCY]
getAround: transit
base: { name: Covent Garden, at: [51.5125, -0.1235] }
costs: { lunch: 18, dinner: 38, transitRide: 3.1, taxiKm: 3.5, room: 210 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Tower of London, wiki: Tower of London, at: [51.5081, -0.0761], area: Tower and Borough, kind: castle, minutes: 180, hours: "10:00-16:30", fee: 37, indoor: false, kids: true, best: morning, closedDates: ["12-24", "12-26"], note: "See the Crown Jewels first, then join a Yeoman Warder's tour." }
  - { name: British Museum, wiki: British Museum, at: [51.5194, -0.1269], area: Bloomsbury, kind: museum, minutes: 150, hours: "10:00-17:00", fee: 0, indoor: true, kids: true, closedDates: ["12-24", "12-26"], note: "Rosetta Stone, Parthenon sculptures and mummies; reserve a free slot." }
  - { name: Westminster Abbey, wiki: Westminster Abbey, at: [51.4994, -0.1274], area: Westminster, kind: worship, minutes: 90, hours: "09:30-15:00", closed: [sun], fee: 31, indoor: true, kids: false, note: "The Coronation Chair, royal tombs and Poets' Corner." }
  - { name: Big Ben, wiki: Big Ben, at: [51.5007, -0.1246], area: Westminster, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "See the clock tower and Parliament from Westminster Bridge as the hour strikes." }
  - { name: Tower Bridge, wiki: Tower Bridge, at: [51.5055, -0.0754], area: Tower and Borough, kind: landmark, minutes: 60, hours: "09:30-18:00", indoor: false, kids: true, closedDates: ["12-24", "12-26"], note: "Free to cross; a ticket adds the glass walkways and steam engine rooms." }
  - { name: National Gallery, wiki: National Gallery, at: [51.5089, -0.1283], area: West End, kind: gallery, minutes: 120, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "Van Eyck, Leonardo, Turner and Van Gogh's Sunflowers on Trafalgar Square." }
  - { name: Buckingham Palace, wiki: Buckingham Palace, at: [51.5014, -0.1419], area: Westminster, kind: palace, minutes: 40, fee: 0, indoor: false, kids: true, best: morning, note: "View it from the railings; the guard changes at 11:00 on set days." }
  - { name: St Paul's Cathedral, wiki: St Paul's Cathedral, at: [51.5138, -0.0984], area: The City, kind: worship, minutes: 90, hours: "10:00-16:00", closed: [sun], fee: 27, indoor: true, kids: false, note: "Climb 528 steps through Wren's dome; Nelson lies in the crypt." }
  - { name: Natural History Museum, wiki: "Natural History Museum, London", at: [51.4962, -0.1764], area: South Kensington, kind: museum, minutes: 150, hours: "10:00-17:50", fee: 0, indoor: true, kids: true, closedDates: ["12-24", "12-26"], note: "Dinosaurs and a blue whale skeleton in a terracotta hall." }
  - { name: Borough Market, wiki: Borough Market, at: [51.5055, -0.091], area: Tower and Borough, kind: market, minutes: 60, hours: "10:00-16:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "Cheese, oysters and hot-food stalls under the railway arches." }
  - { name: Tate Modern, wiki: Tate Modern, at: [51.5076, -0.0994], area: South Bank, kind: gallery, minutes: 110, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "Modern art in a power station; arrive over the Millennium Bridge." }
  - { name: Victoria and Albert Museum, wiki: Victoria and Albert Museum, at: [51.4967, -0.172], area: South Kensington, kind: museum, minutes: 130, hours: "10:00-17:45", fee: 0, indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "Jewellery, the Cast Courts, Raphael's cartoons and tiled Victorian tea rooms." }
  - { name: London Eye, wiki: London Eye, at: [51.5033, -0.1196], area: South Bank, kind: viewpoint, minutes: 60, hours: "11:00-18:00", fee: 33, indoor: true, kids: true, note: "A half-hour turn opposite Parliament; cheaper when booked ahead." }
  - { name: Covent Garden, wiki: Covent Garden, at: [51.512, -0.1228], area: West End, kind: square, minutes: 50, fee: 0, indoor: false, kids: true, note: "Street performers by the old market hall; Neal's Yard is five minutes north." }
  - { name: Hyde Park, wiki: "Hyde Park, London", at: [51.5073, -0.1657], area: South Kensington, kind: park, minutes: 70, hours: "05:00-23:59", fee: 0, indoor: false, kids: true, note: "Circle the Serpentine to the Diana fountain, or hire a pedal boat in summer." }
  - { name: Churchill War Rooms, wiki: Churchill War Rooms, at: [51.5021, -0.129], area: Westminster, kind: museum, minutes: 110, hours: "09:30-18:00", fee: 33, indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "The cabinet's bunker, with the Map Room as it was left in 1945." }
  - { name: Trafalgar Square, wiki: Trafalgar Square, at: [51.508, -0.1281], area: West End, kind: square, minutes: 15, fee: 0, indoor: false, kids: true, note: "Nelson's Column, four bronze lions and new art on the Fourth Plinth." }
  - { name: St James's Park, wiki: St James's Park, at: [51.5025, -0.1348], area: Westminster, kind: park, minutes: 35, hours: "05:00-23:59", fee: 0, indoor: false, kids: true, note: "Pelicans on the lake and a footbridge view towards the palace." }
  - { name: Sky Garden, wiki: "20 Fenchurch Street", at: [51.5113, -0.0836], area: The City, kind: viewpoint, minutes: 55, hours: "11:00-18:00", fee: 0, indoor: true, kids: false, note: "Planted terraces 35 floors up; free tickets appear about three weeks ahead." }
  - { name: Camden Market, wiki: Camden Market, at: [51.5414, -0.1464], area: Camden, kind: market, minutes: 80, hours: "10:00-18:00", fee: 0, indoor: false, kids: false, note: "Vintage clothes and street food in old stables by the canal lock." }
  - { name: Royal Observatory, wiki: "Royal Observatory, Greenwich", at: [51.4778, -0.0014], area: Greenwich, kind: museum, minutes: 90, hours: "10:00-17:00", fee: 24, indoor: true, kids: true, closedDates: ["12-24", "12-26"], note: "Stand on the prime meridian and see Harrison's sea clocks; some rooms may be shut." }
  - { name: Kew Gardens, wiki: Kew Gardens, at: [51.4789, -0.2936], area: Kew, kind: garden, minutes: 210, hours: "10:00-15:00", indoor: false, kids: true, note: "Victorian glasshouses, a treetop walkway and a large children's garden." }
  - { name: Shakespeare's Globe, wiki: Shakespeare's Globe, at: [51.5081, -0.0972], area: South Bank, kind: theatre, minutes: 60, indoor: false, kids: false, best: morning, note: "Tour the thatched playhouse, or stand in the yard for a summer performance." }
  - { name: Soho, wiki: Soho, at: [51.5133, -0.134], area: West End, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, best: evening, note: "Walk from Piccadilly's lights through Chinatown to Carnaby Street." }
  - { name: Science Museum, wiki: "Science Museum, London", at: [51.4975, -0.1747], area: South Kensington, kind: museum, minutes: 130, hours: "10:00-18:00", fee: 0, indoor: true, kids: true, closedDates: ["12-24", "12-26"], note: "Steam engines and the Apollo 10 capsule; Wonderlab costs extra." }
  - { name: Portobello Road Market, wiki: Portobello Road, at: [51.515, -0.2045], area: Notting Hill, kind: market, minutes: 80, hours: "09:00-18:00", closed: [sun], fee: 0, indoor: false, kids: false, best: morning, note: "Painted terraces and antique arcades, with most dealers out on Saturday." }
  - { name: Kensington Palace, wiki: Kensington Palace, at: [51.5053, -0.1878], area: South Kensington, kind: palace, minutes: 90, hours: "10:00-16:00", closed: [mon, tue], indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "Queen Victoria's childhood rooms and the Georgian state apartments." }
  - { name: Hampton Court Palace, wiki: Hampton Court Palace, at: [51.4033, -0.3375], area: Hampton Court, kind: palace, minutes: 210, hours: "10:00-16:00", closed: [mon, tue], indoor: false, kids: true, note: "Henry VIII's kitchens, Great Hall and a hedge maze, by train from Waterloo." }
  - { name: National Portrait Gallery, wiki: "National Portrait Gallery, London", at: [51.5094, -0.1281], area: West End, kind: gallery, minutes: 80, hours: "10:30-18:00", fee: 0, indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "British history face by face; begin with the Tudors at the top." }
  - { name: Cutty Sark, wiki: Cutty Sark, at: [51.4828, -0.0096], area: Greenwich, kind: museum, minutes: 60, hours: "10:00-17:00", fee: 22, indoor: true, kids: true, note: "Board the tea clipper, then walk beneath her gleaming hull." }
  - { name: Painted Hall, wiki: Old Royal Naval College, at: [51.4833, -0.0063], area: Greenwich, kind: landmark, minutes: 55, hours: "10:00-17:00", indoor: true, kids: false, note: "Lie on a bench to take in Thornhill's baroque ceiling at the naval college." }
  - { name: Tate Britain, wiki: Tate Britain, at: [51.4911, -0.1278], area: Westminster, kind: gallery, minutes: 100, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "The largest Turner collection, with Pre-Raphaelites and Henry Moore." }
  - { name: Sir John Soane's Museum, wiki: Sir John Soane's Museum, at: [51.517, -0.1175], area: Bloomsbury, kind: museum, minutes: 60, hours: "10:00-17:00", closed: [mon, tue], fee: 0, indoor: true, kids: false, note: "An architect's house crammed with casts, Hogarths and a pharaoh's sarcophagus." }
  - { name: British Library, wiki: British Library, at: [51.5296, -0.1272], area: Bloomsbury, kind: museum, minutes: 60, hours: "11:00-17:00", fee: 0, indoor: true, kids: false, note: "Magna Carta, a Gutenberg Bible and Beatles lyrics share the Treasures room." }
  - { name: Brick Lane, wiki: Brick Lane, at: [51.5218, -0.0717], area: Spitalfields, kind: street, minutes: 70, fee: 0, indoor: false, kids: false, note: "Murals, vintage shops and bagel bakeries; the stalls are busiest on Sunday." }
  - { name: Leadenhall Market, wiki: Leadenhall Market, at: [51.5128, -0.0835], area: The City, kind: market, minutes: 20, fee: 0, indoor: true, kids: false, note: "Painted Victorian arcade beside the inside-out Lloyd's building." }
  - { name: Primrose Hill, wiki: Primrose Hill, at: [51.5396, -0.1608], area: Camden, kind: viewpoint, minutes: 35, fee: 0, indoor: false, kids: true, best: sunset, note: "A short grassy climb for the skyline across Regent's Park." }
  - { name: Imperial War Museum, wiki: Imperial War Museum, at: [51.4958, -0.1086], area: South Bank, kind: museum, minutes: 130, hours: "10:00-18:00", fee: 0, indoor: true, kids: false, closedDates: ["12-24", "12-26"], note: "Galleries on both world wars and the Holocaust around a hanging Spitfire." }
  - { name: Wallace Collection, wiki: Wallace Collection, at: [51.5175, -0.153], area: Marylebone, kind: gallery, minutes: 80, hours: "10:00-17:00", fee: 0, indoor: true, kids: false, note: "Fragonard's Swing, the Laughing Cavalier and armour in a town house." }
  - { name: London Transport Museum, wiki: London Transport Museum, at: [51.5119, -0.1214], area: West End, kind: museum, minutes: 90, hours: "10:00-18:00", indoor: true, kids: true, note: "Climb aboard old buses and Tube carriages; children enter free." }
  - { name: London Zoo, wiki: London Zoo, at: [51.5353, -0.1534], area: Camden, kind: zoo, minutes: 180, hours: "10:00-16:00", indoor: false, kids: true, note: "Penguins, Asiatic lions and walk-through monkey enclosures in Regent's Park." }
  - { name: Hampstead Heath, wiki: Hampstead Heath, at: [51.5597, -0.1598], area: Hampstead, kind: nature, minutes: 110, fee: 0, indoor: false, kids: true, note: "Woods, swimming ponds and the view from Parliament Hill." }
foodAreas:
  - { name: Soho, at: [51.5135, -0.132], note: "Small plates of every cuisine, with Chinatown next door." }
  - { name: Covent Garden, at: [51.514, -0.126], note: "Pre-theatre menus and a food hall at Seven Dials." }
  - { name: Borough, at: [51.505, -0.0905], note: "Market stalls by day; pasta and tapas counters by night." }
  - { name: Spitalfields, at: [51.5195, -0.074], note: "Market kitchens, curry houses and salt-beef bagels." }
  - { name: South Kensington, at: [51.4943, -0.1738], note: "Crêperies and terraces at the foot of Exhibition Road." }
  - { name: the South Bank, at: [51.5058, -0.1165], note: "Riverside terraces and weekend food stalls." }
  - { name: Victoria, at: [51.497, -0.139], note: "Pubs, a food hall and weekday stalls on Strutton Ground." }
  - { name: Camden, at: [51.541, -0.1455], note: "Street food beside the lock." }
  - { name: Greenwich, at: [51.4815, -0.009], note: "Covered-market stalls, pie and mash, and river pubs." }
  - { name: Notting Hill, at: [51.514, -0.201], note: "Brunch cafés and gastropubs off Westbourne Grove." }
  - { name: King's Cross, at: [51.5355, -0.1255], note: "Canal-side restaurants in former coal sheds." }
dayTrips:
  - { name: Windsor Castle, wiki: Windsor Castle, at: [51.4838, -0.6044], mode: rail, travelMinutes: 55, minutes: 270, fare: 18, fee: 32, closed: [tue, wed], note: "State apartments and St George's Chapel, with Eton over the bridge." }
  - { name: Oxford, wiki: Oxford, at: [51.752, -1.2577], mode: rail, travelMinutes: 60, minutes: 360, fare: 38, fee: 0, closed: [], note: "College quads, the Radcliffe Camera and the free Ashmolean." }
  - { name: Bath, wiki: "Bath, Somerset", at: [51.3811, -2.359], mode: rail, travelMinutes: 85, minutes: 360, fare: 70, fee: 28, closed: [], note: "The Roman baths, the abbey and the Royal Crescent on one walk." }
  - { name: Cambridge, wiki: Cambridge, at: [52.2053, 0.1192], mode: rail, travelMinutes: 55, minutes: 330, fare: 32, closed: [], note: "King's College Chapel and a punt along the Backs." }
tips:
  - "Tap the same contactless card or phone all day and fares are capped automatically."
  - "Buses take no cash, and you tap only when boarding."
  - "Stand on the right on Tube escalators."
  - "National museums are free, but a reserved slot saves queuing in school holidays."
  - "The Elizabeth line from Heathrow airport costs less than the Express and crosses the centre."
  - "Most restaurant bills already include about 12.5% service."
  - "In pubs, order and pay at the bar."
  - "The TKTS booth in Leicester Square sells reduced theatre seats for the same day."
  - "Evensong at Westminster Abbey and St Paul's is free to attend."
  - "Keep your phone away from the kerb, where thieves on bikes snatch them."
