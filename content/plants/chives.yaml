botanical: Allium schoenoprasum
family: Amaryllidaceae
group: herb
life: perennial
part: leaf
sun: partial
frost: hardy
waterEveryDays: 3
harvest:
  days: 75
  from: sowing
soilPh: [6, 7]
spacingCm: 20
depthCm: 0.5
weeks:
  startIndoors: [-8, -6]
  plantOut: [-2, 6]
problems: [rust, thrips, aphids]
text:
  en:
    name: Chives
    synonyms: []
    care: Shear the whole tuft low after flowering and it returns fresh. A clump potted up after the first frost sprouts indoors in winter.
    sowing: Sow a generous pinch per pot, or pull an old clump apart.
    soil: Damp, limy loam, topped up with compost after hard cutting.
    toxic: It shares the onion's blood poison, so keep it from rabbits and horses.
  es:
    name: Cebollino
    synonyms: [Ciboulette, Cebollín]
    care: Siega la mata entera tras la floración y vuelve tierna. Una cepa puesta en maceta tras la primera helada brota en casa en invierno.
    sowing: Siembra una buena pizca por maceta o deshaz una mata vieja.
    soil: Franco, húmedo y calizo, con compost tras cada corte fuerte.
    toxic: Comparte el tóxico sanguíneo de la cebolla; aléjalo de conejos y caballos.
  fr:
    name: Ciboulette
    synonyms: [Civette]
    care: Rasez toute la touffe après la floraison, elle revient tendre. Mise en pot après la première gelée, elle repousse à l'intérieur en hiver.
    sowing: Semez une bonne pincée par godet, ou éclatez une vieille touffe.
    soil: Limon frais et calcaire, rechargé en compost après les grosses coupes.
    toxic: Elle provoque la même anémie que l'oignon ; tenez-en éloignés lapins et chevaux.
  de:
    name: Schnittlauch
    synonyms: []
    care: Nach der Blüte den ganzen Horst tief abschneiden, er kommt frisch wieder. Nach dem ersten Frost getopft, treibt er im Winter am Fenster.
    sowing: Je Topf eine kräftige Prise säen oder einen alten Horst teilen.
    soil: Feuchter, kalkhaltiger Lehm, nach starkem Schnitt mit Kompost versorgt.
    toxic: Er enthält das Blutgift der Zwiebel, daher von Kaninchen und Pferden fernhalten.
  pt:
    name: Cebolinha-francesa
    synonyms: [Cebolinho, Ciboulette]
    care: Corte a touceira inteira bem baixo após a florada e ela volta tenra. Envasada depois da primeira geada, brota dentro de casa no inverno.
    sowing: Semeie uma boa pitada por vaso ou desmanche uma touceira velha.
    soil: Franco, úmido e calcário, com composto após cada corte forte.
    toxic: Causa anemia como a cebola; mantenha longe de coelhos e cavalos.
  it:
    name: Erba cipollina
    synonyms: []
    care: Rasa tutto il ciuffo dopo la fioritura e tornerà tenero. Invasata dopo la prima gelata, ricaccia in casa d'inverno.
    sowing: Semina un bel pizzico per vasetto o dividi un vecchio cespo.
    soil: Franco, umido e calcareo, con compost dopo i tagli forti.
    toxic: Causa anemia come la cipolla; tienila lontana da conigli e cavalli.
  tr:
    name: Frenk soğanı
    synonyms: []
    care: Çiçekten sonra bütün öbeği dipten biçin, taptaze yeniden sürer. İlk dondan sonra saksıya alınan öbek kışın içeride filizlenir.
    sowing: Her saksıya bolca bir tutam ekin ya da eski bir öbeği ayırın.
    soil: Nemli, kireçli tınlı toprak; sert biçimden sonra kompost ekleyin.
    toxic: Soğandaki kan zehrini taşır; tavşan ve atlardan uzak tutun.
  ar:
    name: ثوم معمر
    synonyms: [بصل معمر, سيبولات]
    care: تُحش الخصلة كلها بعد الإزهار فتعود غضة. وإذا نُقلت إلى أصيص بعد أول صقيع نبتت داخل البيت شتاءً.
    sowing: تُبذر رشة وافرة في كل أصيص، أو تُفصص جورة قديمة.
    soil: تربة طميية كلسية رطبة، يُضاف إليها السماد العضوي بعد الحش الجائر.
    toxic: فيه سم الدم نفسه الذي في البصل، فيُبعد عن الأرانب والخيول.
