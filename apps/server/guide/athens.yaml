name: Athens
aliases: [Athina]
country: GR
center: [37.978, 23.728]
timeZone: Europe/Athens
currency: EUR
airports: [ATH]
hotMonths: [7, 8]
getAround: transit
base: { name: Plaka, at: [37.9745, 23.7305] }
costs: { lunch: 15, dinner: 28, transitRide: 1.2, taxiKm: 1, room: 130 }
meals: { lunch: "14:00", dinner: "21:00" }
sights:
  - { name: Acropolis, wiki: Acropolis of Athens, at: [37.9715, 23.7262], area: Acropolis, kind: ruins, minutes: 130, hours: "08:00-17:00", fee: 30, indoor: false, kids: true, best: morning, closedDates: ["01-01", "03-25", "05-01", "12-26"], note: "Parthenon, Erechtheion and the Theatre of Dionysus on one timed ticket." }
  - { name: Acropolis Museum, wiki: Acropolis Museum, at: [37.9684, 23.7285], area: Acropolis, kind: museum, minutes: 110, hours: "09:00-17:00", fee: 20, indoor: true, kids: true, note: "The original Caryatids, and the frieze laid out in sight of the Parthenon." }
  - { name: Ancient Agora, wiki: Ancient Agora of Athens, at: [37.975, 23.7225], area: Monastiraki, kind: ruins, minutes: 100, hours: "08:00-17:00", fee: 20, indoor: false, kids: true, note: "The civic heart of the democracy, with the nearly whole Temple of Hephaestus." }
  - { name: Plaka, wiki: Plaka, at: [37.9725, 23.7305], area: Plaka, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: true, note: "Neoclassical lanes and stepped cafés around the Lysicrates monument." }
  - { name: National Archaeological Museum, wiki: "National Archaeological Museum, Athens", at: [37.989, 23.7325], area: Exarchia, kind: museum, minutes: 150, hours: "08:30-15:30", closed: [tue], fee: 20, indoor: true, kids: false, note: "Mycenae's gold masks, the bronze Zeus and the Antikythera mechanism." }
  - { name: Panathenaic Stadium, wiki: Panathenaic Stadium, at: [37.9683, 23.7411], area: Pangrati, kind: landmark, minutes: 50, hours: "08:00-17:00", fee: 12, indoor: false, kids: true, note: "Run a lap in the marble stadium of the 1896 Olympics." }
  - { name: Mount Lycabettus, wiki: Mount Lycabettus, at: [37.9819, 23.7432], area: Kolonaki, kind: viewpoint, minutes: 75, fee: 0, indoor: false, kids: false, best: sunset, note: "Walk up, or pay for the funicular, to see the Acropolis against the sea." }
  - { name: Syntagma Square, wiki: Syntagma Square, at: [37.9755, 23.7355], area: Syntagma, kind: square, minutes: 30, fee: 0, indoor: false, kids: true, note: "The Evzone guards change outside Parliament on every hour." }
  - { name: Monastiraki, wiki: Monastiraki, at: [37.9762, 23.7255], area: Monastiraki, kind: market, minutes: 50, fee: 0, indoor: false, kids: false, note: "Flea-market lanes lead to the antique dealers of Avissinias Square." }
  - { name: Temple of Olympian Zeus, wiki: "Temple of Olympian Zeus, Athens", at: [37.9694, 23.7331], area: Acropolis, kind: ruins, minutes: 35, hours: "08:00-15:00", fee: 20, indoor: false, kids: false, note: "Fifteen giant columns still stand, some in scaffolding, behind Hadrian's Arch." }
  - { name: Anafiotika, wiki: Anafiotika, at: [37.9722, 23.728], area: Plaka, kind: neighbourhood, minutes: 25, fee: 0, indoor: false, kids: false, note: "Whitewashed cottages built by island masons under the rock." }
  - { name: Philopappos Hill, wiki: Philopappos Monument, at: [37.9674, 23.7213], area: Acropolis, kind: viewpoint, minutes: 60, fee: 0, indoor: false, kids: true, best: sunset, note: "Pine paths lead to a Roman tomb level with the Parthenon." }
  - { name: Roman Agora, wiki: Roman Agora, at: [37.9743, 23.7262], area: Plaka, kind: ruins, minutes: 35, hours: "08:00-15:00", fee: 10, indoor: false, kids: false, note: "Market court with the Tower of the Winds, an ancient clock and weathervane." }
  - { name: Benaki Museum, wiki: Benaki Museum, at: [37.976, 23.7404], area: Kolonaki, kind: museum, minutes: 100, hours: "10:00-16:00", closed: [tue], indoor: true, kids: false, note: "Greek culture from prehistoric gold to costumes and panelled rooms." }
  - { name: Museum of Cycladic Art, wiki: Museum of Cycladic Art, at: [37.9759, 23.7423], area: Kolonaki, kind: museum, minutes: 75, hours: "11:00-17:00", closed: [tue], indoor: true, kids: false, note: "Spare marble figures carved on the islands nearly 5,000 years ago." }
  - { name: National Garden, wiki: "National Garden, Athens", at: [37.9733, 23.7375], area: Syntagma, kind: garden, minutes: 45, hours: "07:00-17:00", fee: 0, indoor: false, kids: true, note: "Deep shade, a turtle pond and a playground behind Parliament." }
  - { name: Areopagus, wiki: Areopagus, at: [37.9723, 23.7235], area: Acropolis, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: false, best: sunset, note: "Slippery outcrop where St Paul preached, overlooking the Agora." }
  - { name: Central Market, at: [37.9803, 23.7268], area: Psyrri, kind: market, minutes: 40, hours: "08:00-15:00", closed: [sun], fee: 0, indoor: true, kids: false, best: morning, note: "Loud meat and fish halls, with spice shops along Evripidou Street." }
  - { name: Kerameikos, wiki: Kerameikos, at: [37.9783, 23.7186], area: Gazi, kind: ruins, minutes: 60, hours: "08:00-15:00", closed: [tue], fee: 10, indoor: false, kids: false, note: "Carved tombs line the road from the ancient city gates; look for tortoises." }
  - { name: Hadrian's Library, wiki: Hadrian's Library, at: [37.9755, 23.726], area: Monastiraki, kind: ruins, minutes: 25, hours: "08:00-15:00", fee: 10, indoor: false, kids: false, note: "A Corinthian façade and the niches that held the scrolls." }
  - { name: Psyrri, wiki: Psyri, at: [37.9785, 23.724], area: Psyrri, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, best: evening, note: "Workshops, murals and rebetiko bars around Iroon Square." }
  - { name: Byzantine and Christian Museum, wiki: Byzantine and Christian Museum, at: [37.9748, 23.7446], area: Kolonaki, kind: museum, minutes: 80, hours: "08:30-15:30", closed: [tue], indoor: true, kids: false, note: "Icons and rescued frescoes below a duchess's villa." }
  - { name: Stavros Niarchos Cultural Center, wiki: Stavros Niarchos Foundation Cultural Center, at: [37.9397, 23.6917], area: Faliro, kind: park, minutes: 100, hours: "06:00-20:00", fee: 0, indoor: false, kids: true, best: sunset, note: "An olive-planted slope climbs onto the opera house roof, facing the sea." }
  - { name: Goulandris Museum, at: [37.9697, 23.7431], area: Pangrati, kind: gallery, minutes: 80, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "A shipowner's Van Gogh, Picasso and El Greco, with Greek moderns above." }
  - { name: Metropolitan Cathedral, wiki: Metropolitan Cathedral of Athens, at: [37.9753, 23.7301], area: Plaka, kind: worship, minutes: 25, hours: "08:00-19:00", fee: 0, indoor: true, kids: false, note: "Look also at the tiny church beside it, built from ancient carvings." }
  - { name: Odeon of Herodes Atticus, wiki: Odeon of Herodes Atticus, at: [37.9708, 23.7245], area: Acropolis, kind: theatre, minutes: 15, fee: 0, indoor: false, kids: false, note: "See the Roman theatre's arched front from the promenade; access varies with works." }
  - { name: National Gallery, wiki: "National Gallery (Athens)", at: [37.9755, 23.7492], area: Kolonaki, kind: gallery, minutes: 90, hours: "10:00-17:00", closed: [tue], indoor: true, kids: false, note: "Greek painting from El Greco to Tsarouchis." }
  - { name: Academy of Athens, wiki: "Academy of Athens (modern)", at: [37.98, 23.7338], area: Syntagma, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "Athena and Apollo top one of three neoclassical buildings in a row." }
  - { name: Pnyx, wiki: Pnyx, at: [37.9716, 23.7194], area: Acropolis, kind: ruins, minutes: 25, fee: 0, indoor: false, kids: false, note: "The rock-cut speaker's platform of the citizens' assembly." }
  - { name: Kotsanas Museum, at: [37.9777, 23.7385], area: Kolonaki, kind: museum, minutes: 60, hours: "09:00-17:00", indoor: true, kids: true, note: "Working models of ancient Greek automata, clocks and cranes." }
  - { name: Kapnikarea, wiki: Church of Panagia Kapnikarea, at: [37.9764, 23.7286], area: Monastiraki, kind: worship, minutes: 15, fee: 0, indoor: false, kids: false, note: "An 11th-century church stranded in the middle of Ermou's shops." }
  - { name: National Museum of Contemporary Art, wiki: "National Museum of Contemporary Art, Athens", at: [37.9636, 23.7255], area: Koukaki, kind: gallery, minutes: 80, hours: "11:00-19:00", closed: [mon], indoor: true, kids: false, note: "Political and large-scale art in the old Fix brewery." }
  - { name: Technopolis, wiki: "Technopolis (Gazi)", at: [37.978, 23.7138], area: Gazi, kind: landmark, minutes: 45, fee: 0, indoor: false, kids: false, note: "Gasworks of chimneys and holders, now used for concerts and fairs." }
  - { name: Museum of Islamic Art, at: [37.9793, 23.7203], area: Gazi, kind: museum, minutes: 60, hours: "10:00-18:00", closed: [mon, tue, wed], indoor: true, kids: false, note: "İznik pottery and a Cairo reception room, with a roof café." }
  - { name: Aristotle's Lyceum, wiki: "Lyceum (classical)", at: [37.9741, 23.7435], area: Kolonaki, kind: ruins, minutes: 25, hours: "08:00-15:00", indoor: false, kids: false, note: "Low foundations of the gymnasium where he taught, among herb beds." }
  - { name: First Cemetery, wiki: First Cemetery of Athens, at: [37.9631, 23.7378], area: Pangrati, kind: park, minutes: 45, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "Marble tombs under cypresses, including Schliemann's temple." }
  - { name: Numismatic Museum, wiki: Numismatic Museum of Athens, at: [37.9778, 23.7354], area: Syntagma, kind: museum, minutes: 45, hours: "08:30-15:30", closed: [tue], indoor: true, kids: false, note: "Ancient coins in Schliemann's Pompeian-style mansion." }
  - { name: Exarchia, wiki: Exarcheia, at: [37.9865, 23.735], area: Exarchia, kind: neighbourhood, minutes: 45, fee: 0, indoor: false, kids: false, note: "Political murals, bookshops and a Saturday market on Kallidromiou." }
  - { name: Mikrolimano, at: [37.938, 23.6595], area: Piraeus, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "A round harbour of yachts and fish tavernas below Kastella hill." }
  - { name: Lake Vouliagmeni, wiki: Lake Vouliagmeni, at: [37.8075, 23.7856], area: Vouliagmeni, kind: nature, minutes: 150, hours: "09:00-17:00", indoor: false, kids: true, note: "Swim year-round in mild spring water under a cliff." }
  - { name: Kaisariani Monastery, wiki: Kaisariani Monastery, at: [37.9608, 23.7982], area: Hymettus, kind: worship, minutes: 70, hours: "08:30-15:30", closed: [tue], indoor: false, kids: false, note: "Frescoed Byzantine monastery in the woods of Hymettus; go by taxi." }
foodAreas:
  - { name: Plaka, at: [37.973, 23.729], note: "Tavernas on the Mnisikleous steps." }
  - { name: Psyrri, at: [37.9785, 23.724], note: "Meze with live music, and custard bougatsa." }
  - { name: Monastiraki, at: [37.9765, 23.727], note: "Souvlaki and kebab around Agia Irini Square." }
  - { name: Koukaki, at: [37.9655, 23.725], note: "Casual tavernas south of the Acropolis Museum." }
  - { name: Pangrati, at: [37.969, 23.745], note: "Modern Greek cooking around Varnava and Proskopon squares." }
  - { name: Kolonaki, at: [37.9775, 23.741], note: "Smart cafés and ouzo bars." }
  - { name: Exarchia, at: [37.986, 23.735], note: "Cretan dishes at student prices." }
  - { name: Thiseio, at: [37.9755, 23.719], note: "Terraces facing the Acropolis." }
  - { name: Mikrolimano, at: [37.938, 23.6595], note: "Fish by the kilo on the quay." }
dayTrips:
  - { name: Cape Sounion, wiki: Sounion, at: [37.6502, 24.0245], mode: bus, travelMinutes: 110, minutes: 150, fare: 14, fee: 20, closed: [], note: "Poseidon's temple on a sea cliff; check the last bus if you stay for sunset." }
  - { name: Hydra, wiki: "Hydra (island)", at: [37.35, 23.466], mode: ferry, travelMinutes: 120, minutes: 330, fare: 85, fee: 0, closed: [], note: "Car-free harbour of stone mansions, with swimming off the rocks." }
  - { name: Aegina, wiki: Aegina, at: [37.746, 23.428], mode: ferry, travelMinutes: 75, minutes: 330, fare: 28, fee: 10, closed: [], note: "Pistachio stalls and the Temple of Aphaia." }
  - { name: Delphi, wiki: Delphi, at: [38.4824, 22.501], mode: bus, travelMinutes: 180, minutes: 240, fare: 36, fee: 20, closed: [], note: "Apollo's oracle on Parnassus and the bronze Charioteer." }
  - { name: Nafplio, wiki: Nafplio, at: [37.566, 22.799], mode: bus, travelMinutes: 135, minutes: 300, fare: 32, closed: [], note: "Venetian old town beneath the long stair to Palamidi fortress." }
tips:
  - "Book the first Acropolis slot to beat both heat and cruise groups."
  - "The Acropolis may close for the afternoon in heatwaves."
  - "Wear rubber soles, as the ancient marble is polished smooth."
  - "Each state site needs its own ticket, and most stay open much later from April to October."
  - "Tap a bank card on the metro and buses; the airport has a higher fare."
  - "Watch for pickpockets on the Piraeus and airport lines."
  - "Put toilet paper in the bin where a sign asks."
  - "The full ceremonial guard change is on Sunday at 11:00."
  - "Strikes are announced ahead and can stop ferries and the metro."
  - "Order taverna dishes for the table and share."
