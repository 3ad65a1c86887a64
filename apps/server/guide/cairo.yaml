name: Cairo
aliases: [Al-Qahirah, Giza]
country: EG
center: [30.0444, 31.2357]
timeZone: Africa/Cairo
currency: USD
airports: [CAI, SPX]
hotMonths: [6, 7, 8]
getAround: taxi
base: { name: Downtown, at: [30.047, 31.238] }
costs: { lunch: 8, dinner: 16, transitRide: 0.25, taxiKm: 0.4, room: 90 }
meals: { lunch: "14:00", dinner: "20:30" }
sights:
  - { name: Pyramids of Giza, wiki: Giza pyramid complex, at: [29.9773, 31.1325], area: Giza, kind: ruins, minutes: 180, hours: "08:00-16:00", fee: 15, indoor: false, kids: true, best: morning, note: "Shuttles link the three pyramids; going inside one takes an extra ticket." }
  - { name: Grand Egyptian Museum, wiki: Grand Egyptian Museum, at: [29.994, 31.1195], area: Giza, kind: museum, minutes: 240, hours: "09:00-18:00", fee: 30, indoor: true, kids: true, note: "All of Tutankhamun's treasure and Khufu's boat; book a slot online." }
  - { name: Great Sphinx, wiki: Great Sphinx of Giza, at: [29.9753, 31.1376], area: Giza, kind: ruins, minutes: 40, hours: "08:00-16:00", ticketWith: Pyramids of Giza, indoor: false, kids: true, note: "Approach through the granite valley temple to the viewing ledge." }
  - { name: Khan el-Khalili, wiki: Khan el-Khalili, at: [30.0475, 31.2622], area: Islamic Cairo, kind: market, minutes: 90, hours: "10:00-22:00", fee: 0, indoor: false, kids: false, note: "Lamps, brass and spices under Mamluk gates; bargain, then stop for mint tea." }
  - { name: Egyptian Museum, wiki: Egyptian Museum, at: [30.0478, 31.2336], area: Downtown, kind: museum, minutes: 135, hours: "09:00-17:00", fee: 11, indoor: true, kids: false, note: "The 1902 halls still hold the Narmer Palette and crowds of statues." }
  - { name: Citadel of Saladin, wiki: Cairo Citadel, at: [30.0294, 31.2614], area: Citadel, kind: castle, minutes: 105, hours: "08:00-16:00", fee: 11, indoor: false, kids: true, note: "The alabaster Mosque of Muhammad Ali and a terrace over the minarets." }
  - { name: Al-Muizz Street, wiki: Al-Mu'izz Street, at: [30.0467, 31.2601], area: Islamic Cairo, kind: street, minutes: 105, fee: 0, indoor: false, kids: false, note: "Walk south from Bab al-Futuh; the Qalawun complex is worth its ticket." }
  - { name: National Museum of Egyptian Civilization, wiki: National Museum of Egyptian Civilization, at: [30.0083, 31.2483], area: Old Cairo, kind: museum, minutes: 105, hours: "09:00-17:00", fee: 11, indoor: true, kids: true, note: "The royal mummies, including Ramesses II and Hatshepsut." }
  - { name: Hanging Church, wiki: The Hanging Church, at: [30.0053, 31.2302], area: Old Cairo, kind: worship, minutes: 40, hours: "09:00-16:00", fee: 0, indoor: true, kids: false, note: "Built over a Roman gate, with inlaid screens and Coptic icons." }
  - { name: Mosque of Sultan Hasan, wiki: Mosque-Madrasa of Sultan Hasan, at: [30.0322, 31.2562], area: Citadel, kind: worship, minutes: 60, hours: "09:00-16:00", indoor: false, kids: false, note: "Four giant vaults round a court; the ticket includes al-Rifa'i next door." }
  - { name: Mosque of Ibn Tulun, wiki: Mosque of Ibn Tulun, at: [30.0287, 31.2495], area: Citadel, kind: worship, minutes: 45, hours: "09:00-16:00", indoor: false, kids: false, note: "A ninth-century brick courtyard with a spiral minaret to climb." }
  - { name: Al-Azhar Mosque, wiki: Al-Azhar Mosque, at: [30.0457, 31.2627], area: Islamic Cairo, kind: worship, minutes: 35, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "A marble court and seat of learning since the 970s; avoid prayer times." }
  - { name: Al-Azhar Park, wiki: Al-Azhar Park, at: [30.0405, 31.265], area: Islamic Cairo, kind: park, minutes: 70, hours: "09:00-22:00", indoor: false, kids: true, best: sunset, note: "Fountains and lawns with the Citadel on the skyline." }
  - { name: Coptic Museum, wiki: Coptic Museum, at: [30.006, 31.2303], area: Old Cairo, kind: museum, minutes: 70, hours: "09:00-16:00", indoor: true, kids: false, note: "Textiles, frescoes and pages of the Nag Hammadi books." }
  - { name: Gayer-Anderson Museum, wiki: Gayer-Anderson Museum, at: [30.0283, 31.2507], area: Citadel, kind: museum, minutes: 50, hours: "09:00-16:00", indoor: true, kids: false, note: "Two Ottoman-era houses with screened galleries and a roof terrace." }
  - { name: Museum of Islamic Art, wiki: "Museum of Islamic Art, Cairo", at: [30.0446, 31.2527], area: Islamic Cairo, kind: museum, minutes: 80, hours: "09:00-17:00", indoor: true, kids: false, note: "Enamelled lamps, astrolabes and carved doors, with few crowds." }
  - { name: Cairo Tower, wiki: Cairo Tower, at: [30.0459, 31.2243], area: Zamalek, kind: viewpoint, minutes: 55, hours: "09:00-22:00", indoor: false, kids: false, best: sunset, note: "A lattice tower over the Nile; the pyramids show on clear days." }
foodAreas:
  - { name: Downtown, at: [30.05, 31.239], note: "Koshari, taameya and old cafés." }
  - { name: Zamalek, at: [30.061, 31.22], note: "Mezze and Nile-side terraces." }
  - { name: Khan el-Khalili, at: [30.0475, 31.2625], note: "Kofta, stuffed pigeon and layered feteer." }
  - { name: Nazlet el-Semman, at: [29.9755, 31.1415], note: "Rooftop grills facing the Sphinx." }
  - { name: Sayyida Zeinab, at: [30.031, 31.242], note: "Kebab houses west of Ibn Tulun." }
  - { name: Old Cairo, at: [30.0065, 31.2295], only: lunch, note: "Simple cafés by Mar Girgis station." }
dayTrips:
  - { name: Saqqara and Dahshur, wiki: Saqqara, at: [29.8713, 31.2165], mode: car, travelMinutes: 60, minutes: 300, fare: 25, fee: 17, closed: [], note: "Djoser's step pyramid, painted tombs and the Red and Bent Pyramids." }
  - { name: Alexandria, wiki: Alexandria, at: [31.2001, 29.9187], mode: rail, travelMinutes: 165, minutes: 330, fare: 45, fee: 0, closed: [], note: "The library, the catacombs and Qaitbay's fort on the harbour." }
  - { name: Wadi El Rayan, wiki: Wadi El Rayan, at: [29.215, 30.422], mode: car, travelMinutes: 135, minutes: 270, fare: 60, fee: 5, closed: [], note: "Desert lakes and dunes in Fayoum; hire a 4x4 to see the fossil whales." }
tips:
  - "Most state sites take cards only, but you need small pound notes for tips and toilets."
  - "Use a ride-hailing app, and learn Arabic numerals to read the number plate."
  - "Ignore anyone who says that a site is closed or offers another entrance."
  - "Agree the full price of a camel or felucca ride, including the return, before starting."
  - "Cover shoulders and knees for mosques, and women should carry a scarf."
  - "Sites close earlier in Ramadan, and mosques shut to visitors for Friday noon prayers."
