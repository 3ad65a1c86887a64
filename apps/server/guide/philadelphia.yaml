name: Philadelphia
aliases: [Philly]
country: US
center: [39.9526, -75.1652]
timeZone: America/New_York
currency: USD
airports: [PHL]
getAround: transit
base: { name: Center City, at: [39.951, -75.162] }
costs: { lunch: 19, dinner: 45, transitRide: 2.9, taxiKm: 2, room: 210 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Independence Hall, wiki: Independence Hall, at: [39.9489, -75.15], area: Old City, kind: landmark, minutes: 60, hours: "09:00-17:00", fee: 1, indoor: true, kids: false, best: morning, note: "Rangers show the room where the Declaration and Constitution were signed." }
  - { name: Liberty Bell, wiki: Liberty Bell, at: [39.9496, -75.1503], area: Old City, kind: landmark, minutes: 35, hours: "09:00-17:00", fee: 0, indoor: true, kids: true, note: "No ticket is needed; the security queue is shortest at opening." }
  - { name: Philadelphia Museum of Art, wiki: Philadelphia Museum of Art, at: [39.9656, -75.181], area: Parkway, kind: gallery, minutes: 165, hours: "10:00-17:00", closed: [tue, wed], fee: 30, indoor: true, kids: false, note: "Van Gogh, Duchamp and a Japanese teahouse at the top of the Rocky steps." }
  - { name: Reading Terminal Market, wiki: Reading Terminal Market, at: [39.9533, -75.1591], area: Center City, kind: market, minutes: 60, hours: "08:00-18:00", fee: 0, indoor: true, kids: true, note: "Roast pork, pretzels and doughnuts; the Amish stalls shut on Sunday." }
  - { name: Barnes Foundation, wiki: Barnes Foundation, at: [39.9606, -75.1727], area: Parkway, kind: gallery, minutes: 120, hours: "11:00-17:00", closed: [tue, wed], fee: 30, indoor: true, kids: false, note: "Renoir, Cézanne and Matisse, hung exactly as their collector left them." }
  - { name: Eastern State Penitentiary, wiki: Eastern State Penitentiary, at: [39.9683, -75.1727], area: Fairmount, kind: ruins, minutes: 105, hours: "10:00-17:00", closed: [tue], indoor: false, kids: false, note: "Crumbling radial cellblocks, with Al Capone's cell on the audio tour." }
  - { name: Museum of the American Revolution, wiki: Museum of the American Revolution, at: [39.9484, -75.1458], area: Old City, kind: museum, minutes: 105, hours: "10:00-17:00", indoor: true, kids: true, note: "The war from several sides, ending with Washington's own tent." }
  - { name: Elfreth's Alley, wiki: Elfreth's Alley, at: [39.9528, -75.1425], area: Old City, kind: street, minutes: 20, fee: 0, indoor: false, kids: false, note: "A lane of brick houses lived in since the early 1700s." }
  - { name: City Hall, wiki: Philadelphia City Hall, at: [39.9524, -75.1636], area: Center City, kind: landmark, minutes: 30, fee: 0, indoor: false, kids: false, note: "Walk through the courtyard beneath the tower and its statue of William Penn." }
  - { name: Magic Gardens, wiki: Philadelphia's Magic Gardens, at: [39.9427, -75.1593], area: South Philadelphia, kind: gallery, minutes: 50, hours: "11:00-18:00", closed: [tue], indoor: false, kids: true, note: "A maze of mosaics, bottles and bicycle wheels; book a time." }
  - { name: Franklin Institute, wiki: Franklin Institute, at: [39.9582, -75.1731], area: Parkway, kind: museum, minutes: 150, hours: "09:30-17:00", indoor: true, kids: true, note: "A science museum with a walk-through heart and a planetarium." }
  - { name: Italian Market, wiki: "Italian Market, Philadelphia", at: [39.9385, -75.158], area: South Philadelphia, kind: market, minutes: 50, hours: "09:00-16:00", closed: [mon], fee: 0, indoor: false, kids: false, note: "Kerbside produce, cheese shops and taquerias on Ninth Street." }
  - { name: Rittenhouse Square, wiki: Rittenhouse Square, at: [39.9495, -75.1719], area: Center City, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "One of Penn's original squares, ringed by café tables." }
  - { name: Mütter Museum, wiki: Mütter Museum, at: [39.9533, -75.1766], area: Center City, kind: museum, minutes: 75, hours: "10:00-17:00", closed: [tue], indoor: true, kids: false, note: "Victorian cabinets of anatomical specimens; not for the squeamish." }
  - { name: National Constitution Center, wiki: National Constitution Center, at: [39.9535, -75.149], area: Old City, kind: museum, minutes: 80, hours: "10:00-17:00", closed: [mon, tue], indoor: true, kids: true, note: "Stand among life-size bronzes of the signers." }
  - { name: Rodin Museum, wiki: Rodin Museum, at: [39.9619, -75.174], area: Parkway, kind: gallery, minutes: 40, hours: "10:00-17:00", closed: [tue, wed, thu], indoor: true, kids: false, note: "The Thinker and the Gates of Hell in a small formal garden." }
  - { name: Penn Museum, wiki: Penn Museum, at: [39.9492, -75.1913], area: University City, kind: museum, minutes: 105, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "A granite sphinx and gold from the royal tombs of Ur." }
foodAreas:
  - { name: Reading Terminal Market, at: [39.9533, -75.1591], only: lunch, note: "Roast pork with broccoli rabe, hoagies and ice cream." }
  - { name: Old City, at: [39.9495, -75.1445], note: "Taverns and cheesesteak counters near the historic sites." }
  - { name: East Passyunk, at: [39.9305, -75.1625], note: "Cheesesteak rivals at one end, small restaurants beyond." }
  - { name: Rittenhouse, at: [39.9505, -75.171], note: "Brasseries and bars on Walnut and Sansom Streets." }
  - { name: Fairmount, at: [39.9672, -75.1735], note: "Pubs and cafés near the museums." }
  - { name: Chinatown, at: [39.9545, -75.156], note: "Hand-drawn noodles and soup dumplings." }
dayTrips:
  - { name: Longwood Gardens, wiki: Longwood Gardens, at: [39.8712, -75.6747], mode: car, travelMinutes: 60, minutes: 270, fare: 20, fee: 32, closed: [tue], note: "Vast conservatories and fountain shows; tickets are timed." }
  - { name: Valley Forge, wiki: Valley Forge National Historical Park, at: [40.1017, -75.423], mode: car, travelMinutes: 40, minutes: 210, fare: 15, fee: 0, closed: [], note: "Drive or cycle round the army's winter camp of 1777." }
  - { name: Lancaster County, wiki: "Lancaster, Pennsylvania", at: [40.038, -76.306], mode: car, travelMinutes: 90, minutes: 330, fare: 35, fee: 0, closed: [sun], note: "Amish farmland, covered bridges and farm markets." }
tips:
  - "Reserve Independence Hall's timed tickets online, as they run out in summer."
  - "Order a cheesesteak by naming the cheese and saying with or without onions."
  - "Many small restaurants are BYOB, so buy wine beforehand."
  - "SEPTA's Airport Line reaches Center City in about 25 minutes."
  - "Several big museums close on Tuesday and Wednesday, which suits a walk round Old City."
  - "Numbered streets run north to south, and Broad Street takes the place of 14th."
