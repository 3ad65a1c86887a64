name: Amsterdam
country: NL
center: [52.3728, 4.8936]
timeZone: Europe/Amsterdam
currency: EUR
airports: [AMS]
getAround: transit
base: { name: Canal Ring, at: [52.369, 4.887] }
costs: { lunch: 19, dinner: 40, transitRide: 3.4, taxiKm: 3.2, room: 210 }
meals: { lunch: "12:30", dinner: "19:00" }
sights:
  - { name: Rijksmuseum, wiki: Rijksmuseum, at: [52.36, 4.8852], area: Museum Quarter, kind: museum, minutes: 160, hours: "09:00-17:00", fee: 25, indoor: true, kids: false, note: "Go first to the Gallery of Honour for Vermeer and Rembrandt." }
  - { name: Van Gogh Museum, wiki: Van Gogh Museum, at: [52.3584, 4.8811], area: Museum Quarter, kind: gallery, minutes: 110, hours: "09:00-17:00", fee: 25, indoor: true, kids: false, note: "From The Potato Eaters to Almond Blossom; timed tickets sell out." }
  - { name: Anne Frank House, wiki: Anne Frank House, at: [52.3752, 4.884], area: Jordaan, kind: museum, minutes: 75, hours: "09:00-22:00", fee: 16.5, indoor: true, kids: false, note: "The hidden annexe and the diary itself; online tickets only, and steep stairs." }
  - { name: Canal cruise, at: [52.3765, 4.8975], area: Old Centre, kind: landmark, minutes: 75, hours: "10:00-18:00", fee: 18, indoor: false, kids: true, note: "Boats from the Damrak loop past the gables of the 17th-century canal ring." }
  - { name: Jordaan, wiki: Jordaan, at: [52.3745, 4.88], area: Jordaan, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Follow Bloemgracht and Egelantiersgracht past almshouses and brown cafés." }
  - { name: Vondelpark, wiki: Vondelpark, at: [52.358, 4.8685], area: Museum Quarter, kind: park, minutes: 60, fee: 0, indoor: false, kids: true, note: "Ponds, a rose garden and playgrounds; watch for bikes on the main loop." }
  - { name: Royal Palace, wiki: Royal Palace of Amsterdam, at: [52.3731, 4.8914], area: Old Centre, kind: palace, minutes: 65, hours: "10:00-17:00", fee: 13.5, indoor: true, kids: false, note: "Marble world maps floor the old town hall; it shuts for state events." }
  - { name: Nine Streets, wiki: Negen Straatjes, at: [52.37, 4.885], area: Canal Ring, kind: street, minutes: 55, fee: 0, indoor: false, kids: false, note: "Small fashion, cheese and vintage shops on lanes crossing the main canals." }
  - { name: Begijnhof, wiki: "Begijnhof, Amsterdam", at: [52.3693, 4.89], area: Canal Ring, kind: garden, minutes: 20, hours: "10:00-17:00", fee: 0, indoor: false, kids: false, note: "Lived-in medieval courtyard with a wooden house and a hidden chapel." }
  - { name: Albert Cuyp Market, wiki: Albert Cuyp Market, at: [52.3558, 4.895], area: De Pijp, kind: market, minutes: 55, hours: "09:30-17:00", closed: [sun], fee: 0, indoor: false, kids: true, note: "Warm stroopwafels, herring and Surinamese rolls along one long street." }
  - { name: Rembrandt House, wiki: Rembrandt House Museum, at: [52.3694, 4.9012], area: Jewish Quarter, kind: museum, minutes: 65, hours: "10:00-18:00", indoor: true, kids: false, note: "His studio and curiosity room, with etching and paint-making shown live." }
  - { name: Our Lord in the Attic, wiki: Ons' Lieve Heer op Solder, at: [52.3751, 4.8994], area: Old Centre, kind: museum, minutes: 60, hours: "13:00-18:00", indoor: true, kids: false, note: "A complete Catholic church concealed in the top of a canal house." }
  - { name: Stedelijk Museum, wiki: Stedelijk Museum Amsterdam, at: [52.358, 4.8798], area: Museum Quarter, kind: gallery, minutes: 100, hours: "10:00-18:00", fee: 22.5, indoor: true, kids: false, note: "Mondrian, Malevich, Rietveld chairs and post-war design." }
  - { name: Dam Square, wiki: Dam Square, at: [52.373, 4.893], area: Old Centre, kind: square, minutes: 15, fee: 0, indoor: false, kids: false, note: "The dam that named the city, between the palace and the war memorial." }
  - { name: NEMO Science Museum, wiki: "NEMO (museum)", at: [52.3741, 4.9123], area: Eastern Docks, kind: museum, minutes: 140, hours: "10:00-17:30", closed: [mon], fee: 21.5, indoor: true, kids: true, note: "Floors of experiments inside a green hull with a sloping roof terrace." }
  - { name: A'DAM Lookout, at: [52.3839, 4.9021], area: Noord, kind: viewpoint, minutes: 60, hours: "10:00-22:00", indoor: false, kids: true, best: sunset, note: "Take the free ferry to a roof deck with a swing over the edge." }
  - { name: Oude Kerk, wiki: "Oude Kerk, Amsterdam", at: [52.3744, 4.8981], area: Old Centre, kind: worship, minutes: 40, hours: "13:00-17:30", indoor: true, kids: false, note: "The city's oldest building, paved with graves and used for art installations." }
  - { name: National Maritime Museum, wiki: Het Scheepvaartmuseum, at: [52.3717, 4.915], area: Eastern Docks, kind: museum, minutes: 110, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "Board a replica East Indiaman moored by the navy's old storehouse." }
  - { name: Portuguese Synagogue, wiki: "Portuguese Synagogue (Amsterdam)", at: [52.3675, 4.9054], area: Jewish Quarter, kind: worship, minutes: 40, hours: "11:00-16:00", closed: [sat], indoor: true, kids: false, note: "Unchanged since 1675, with sand on the floor and candles for light." }
  - { name: Jewish Museum, wiki: Joods Museum, at: [52.3671, 4.9038], area: Jewish Quarter, kind: museum, minutes: 70, hours: "11:00-17:00", ticketWith: Portuguese Synagogue, indoor: true, kids: true, note: "Dutch Jewish life told in four former synagogues, with a children's wing." }
  - { name: Dutch Resistance Museum, wiki: Verzetsmuseum, at: [52.3678, 4.9128], area: Plantage, kind: museum, minutes: 90, hours: "11:00-17:00", indoor: true, kids: true, note: "The choices ordinary people faced under occupation, with a junior section." }
  - { name: Magere Brug, wiki: Magere Brug, at: [52.3636, 4.9024], area: Canal Ring, kind: landmark, minutes: 15, fee: 0, indoor: false, kids: false, best: evening, note: "White wooden drawbridge over the Amstel, outlined in bulbs after dark." }
  - { name: ARTIS, wiki: Artis, at: [52.3661, 4.9165], area: Plantage, kind: zoo, minutes: 180, hours: "09:00-17:00", indoor: false, kids: true, note: "Zoo of 1838 with old trees, a planetarium and a butterfly house." }
  - { name: Heineken Experience, wiki: Heineken Experience, at: [52.3578, 4.8918], area: De Pijp, kind: museum, minutes: 90, hours: "10:30-19:30", fee: 25, indoor: true, kids: false, note: "Copper kettles and a tasting in the former brewery; over-18s only." }
  - { name: Museum Van Loon, wiki: Museum Van Loon, at: [52.3634, 4.8934], area: Canal Ring, kind: museum, minutes: 50, hours: "10:00-17:00", indoor: true, kids: false, note: "A merchant family's canal house, complete with garden and coach house." }
  - { name: Hortus Botanicus, wiki: "Hortus Botanicus (Amsterdam)", at: [52.3668, 4.9079], area: Plantage, kind: garden, minutes: 65, hours: "10:00-17:00", indoor: false, kids: true, note: "Apothecaries' garden with a palm house and butterflies." }
  - { name: Westerkerk, wiki: Westerkerk, at: [52.3745, 4.8839], area: Jordaan, kind: worship, minutes: 20, hours: "11:00-15:00", closed: [sun], indoor: true, kids: false, note: "Rembrandt's burial church, whose bells Anne Frank heard from the annexe." }
  - { name: Bloemenmarkt, wiki: Bloemenmarkt, at: [52.3668, 4.8913], area: Canal Ring, kind: market, minutes: 20, hours: "11:00-17:30", fee: 0, indoor: false, kids: false, note: "Barges on the Singel that now sell mostly bulbs and souvenirs." }
  - { name: NDSM Wharf, at: [52.401, 4.8935], area: Noord, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Shipyard of murals, studios and waterside bars, reached by free ferry." }
  - { name: STRAAT Museum, at: [52.4018, 4.894], area: Noord, kind: gallery, minutes: 75, hours: "12:00-17:00", indoor: true, kids: true, note: "Wall-sized street art painted on site in a welding hall." }
  - { name: Eye Filmmuseum, wiki: EYE Film Institute Netherlands, at: [52.3843, 4.9008], area: Noord, kind: museum, minutes: 70, hours: "10:00-19:00", indoor: true, kids: true, note: "Film exhibitions and viewing pods in a white wedge on the IJ." }
  - { name: National Holocaust Museum, at: [52.3667, 4.9112], area: Plantage, kind: museum, minutes: 90, hours: "10:00-17:00", indoor: true, kids: false, note: "Set in the college through which hundreds of children were smuggled to safety." }
  - { name: Moco Museum, wiki: Moco Museum, at: [52.3587, 4.8819], area: Museum Quarter, kind: gallery, minutes: 60, hours: "09:00-19:00", indoor: true, kids: false, note: "Banksy, Warhol and mirrored digital rooms in a villa." }
  - { name: Foam, wiki: Foam Fotografiemuseum Amsterdam, at: [52.364, 4.8938], area: Canal Ring, kind: gallery, minutes: 60, hours: "10:00-18:00", indoor: true, kids: false, note: "Several changing photography shows behind a Keizersgracht front." }
  - { name: H'ART Museum, wiki: H'ART Museum, at: [52.3653, 4.9025], area: Jewish Quarter, kind: gallery, minutes: 80, hours: "10:00-17:00", indoor: true, kids: false, note: "Loan exhibitions from major museums in a 1680s almshouse." }
  - { name: Noordermarkt, wiki: Noordermarkt, at: [52.3796, 4.8863], area: Jordaan, kind: market, minutes: 45, hours: "09:00-16:00", closed: [mon, tue, wed, thu, fri, sun], fee: 0, indoor: false, kids: false, best: morning, note: "Saturday farmers' stalls and antiques around the church." }
  - { name: Wereldmuseum, wiki: Wereldmuseum Amsterdam, at: [52.3627, 4.9224], area: Plantage, kind: museum, minutes: 100, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "World cultures and Dutch colonial history around a galleried hall." }
  - { name: Nieuwmarkt, wiki: Nieuwmarkt, at: [52.3727, 4.9004], area: Old Centre, kind: square, minutes: 25, fee: 0, indoor: false, kids: false, note: "The turreted weigh house stands at the end of Chinatown's Zeedijk." }
  - { name: Museum Het Schip, wiki: Het Schip, at: [52.3903, 4.8738], area: Westerpark, kind: museum, minutes: 70, hours: "11:00-17:00", closed: [mon], indoor: true, kids: false, note: "Sculpted brick workers' housing of 1921, with a tour of a flat." }
  - { name: Westerpark, wiki: "Westerpark (park)", at: [52.3865, 4.876], area: Westerpark, kind: park, minutes: 55, fee: 0, indoor: false, kids: true, note: "Lawns around a gasworks now used for cafés and a cinema." }
  - { name: De Gooyer Windmill, wiki: "De Gooyer, Amsterdam", at: [52.3668, 4.9262], area: Plantage, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "Tall wooden mill, seen from outside or from the brewery terrace below." }
foodAreas:
  - { name: the Jordaan, at: [52.377, 4.882], note: "Brown cafés, apple pie and small Italian kitchens." }
  - { name: De Pijp, at: [52.3555, 4.892], note: "Surinamese roti, brunch and terraces." }
  - { name: Oud-West, at: [52.367, 4.868], note: "The Foodhallen's stalls in a former tram depot." }
  - { name: Nieuwmarkt, at: [52.3735, 4.9], note: "Cantonese roast duck and Thai along the Zeedijk." }
  - { name: the Utrechtsestraat area, at: [52.363, 4.898], note: "Indonesian rijsttafel and delicatessens." }
  - { name: the Nine Streets, at: [52.37, 4.885], note: "Pancakes and sandwiches between the canals." }
  - { name: Plantage, at: [52.3665, 4.912], note: "Leafy café terraces by the zoo." }
  - { name: NDSM, at: [52.4, 4.895], note: "Waterside canteens in sheds and containers." }
  - { name: the Spiegel Quarter, at: [52.3625, 4.887], note: "Dutch eetcafés a short walk from the museums." }
dayTrips:
  - { name: Zaanse Schans, wiki: Zaanse Schans, at: [52.4739, 4.8164], mode: rail, travelMinutes: 35, minutes: 210, fare: 9, closed: [], note: "Working saw, oil and paint mills among green timber houses." }
  - { name: Haarlem, wiki: Haarlem, at: [52.381, 4.637], mode: rail, travelMinutes: 20, minutes: 300, fare: 11, closed: [], note: "Frans Hals portraits, St Bavo's organ and the old Teylers Museum." }
  - { name: Utrecht, wiki: Utrecht, at: [52.0907, 5.1214], mode: rail, travelMinutes: 30, minutes: 300, fare: 20, fee: 0, closed: [], note: "Climb the Dom tower and eat on wharves at canal level." }
  - { name: The Hague, wiki: The Hague, at: [52.08, 4.313], mode: rail, travelMinutes: 50, minutes: 330, fare: 30, fee: 21, closed: [mon], note: "Girl with a Pearl Earring at the Mauritshuis, then a tram to the beach." }
tips:
  - "Anne Frank House tickets are released on Tuesdays for dates six weeks later."
  - "Red asphalt is for bicycles; look both ways before stepping onto it."
  - "Tap a bank card both in and out on trams, metro and trains."
  - "Trains from Schiphol airport reach Centraal in under 20 minutes."
  - "Ferries to Noord from behind Centraal are free."
  - "Many shops and cafés take cards only."
  - "Never photograph workers in the red-light district, where street drinking and cannabis smoking are fined."
  - "Canal-house hotels often have very steep stairs and no lift."
  - "Keukenhof's tulips are open only from late March to about mid-May."
  - "Check whether your room price includes the 12.5% city tax."
