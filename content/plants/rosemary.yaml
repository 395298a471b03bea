botanical: Salvia rosmarinus
family: Lamiaceae
group: herb
life: perennial
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 10
soilPh: [6, 7.8]
spacingCm: 70
weeks:
  plantOut: [1, 8]
problems: [root-rot, powdery-mildew, leaf-beetles, scale-insects]
text:
  en:
    name: Rosemary
    synonyms: []
    care: Prune only where there are still green needles, as bare wood seldom sprouts. Where winters are hard, keep it potted in a bright, unheated room.
    sowing: Half-ripe summer cuttings root in sand far sooner than seed comes up.
    soil: Dry and open, ideally at the foot of a warm wall.
  es:
    name: Romero
    synonyms: []
    care: Poda solo donde quede hoja verde, pues la madera pelada rara vez brota. Con inviernos duros, tenlo en maceta en un cuarto claro y sin calefacción.
    sowing: Los esquejes semileñosos de verano enraízan en arena mucho antes de que nazca la semilla.
    soil: Seco y suelto, a ser posible al pie de un muro cálido.
  fr:
    name: Romarin
    synonyms: []
    care: Ne taillez que là où il reste du feuillage, le vieux bois repart rarement. Sous hiver rude, gardez-le en pot dans une pièce claire non chauffée.
    sowing: Des boutures d'été semi-aoûtées s'enracinent dans le sable bien avant que la graine ne lève.
    soil: Sec et filtrant, idéalement au pied d'un mur chaud.
  de:
    name: Rosmarin
    synonyms: []
    care: Nur dort schneiden, wo noch grüne Nadeln sitzen, denn kahles Holz treibt selten aus. In rauen Lagen im Topf hell und ungeheizt überwintern.
    sowing: Halbreife Sommerstecklinge wurzeln in Sand viel schneller, als Samen keimen.
    soil: Trocken und luftig, am besten am Fuß einer warmen Mauer.
  pt:
    name: Alecrim
    synonyms: []
    care: Pode só onde ainda há folhas verdes, pois a madeira nua raramente brota. Onde o inverno é duro, mantenha em vaso num cômodo claro e sem aquecimento.
    sowing: Estacas semilenhosas de verão enraízam na areia bem antes de a semente nascer.
    soil: Seco e solto, de preferência ao pé de um muro quente.
  it:
    name: Rosmarino
    synonyms: [Ramerino]
    care: Pota solo dove ci sono ancora aghi verdi, perché il legno nudo ricaccia di rado. Dove l'inverno è rigido tienilo in vaso in una stanza luminosa e non riscaldata.
    sowing: Le talee estive semilegnose radicano nella sabbia molto prima che nasca il seme.
    soil: Asciutto e sciolto, meglio ai piedi di un muro caldo.
  tr:
    name: Biberiye
    synonyms: [Kuşdili]
    care: Yalnızca yeşil yaprak bulunan yerden budayın; çıplak odun nadiren sürer. Kışı sert yerlerde saksıda, aydınlık ve ısıtılmayan bir odada tutun.
    sowing: Yarı odunsu yaz çelikleri kumda, tohumun çimlenmesinden çok önce köklenir.
    soil: Kuru ve geçirgen toprak, tercihen sıcak bir duvar dibi.
  ar:
    name: إكليل الجبل
    synonyms: [حصا البان, أزير, روزماري]
    care: لا يُقلم إلا حيث بقيت أوراق خضراء، فالخشب العاري قلما ينبت. وحيث يقسو الشتاء يُحفظ في أصيص بغرفة مضيئة غير مدفأة.
    sowing: عقل الصيف نصف الخشبية تتجذر في الرمل قبل أن تنبت البذور بكثير.
    soil: تربة جافة مفككة، وأفضلها عند أسفل جدار دافئ.
