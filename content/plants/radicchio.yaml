botanical: Cichorium intybus var. foliosum
family: Asteraceae
group: vegetable
life: annual
part: leaf
sun: full
frost: hardy
waterEveryDays: 4
harvest:
  days: 90
  from: sowing
soilPh: [6, 7.2]
spacingCm: 30
depthCm: 1
autumnWeeks: [-16, -11]
problems: [slugs, soft-rot, powdery-mildew, bolting]
text:
  en:
    name: Radicchio
    synonyms: [Chicory, Witloof]
    care: The leaves stay green and loose until cold nights redden and close them. Lifted roots, forced in the dark, give pale winter shoots.
    sowing: Sow around midsummer, as earlier rows mostly flower instead of hearting.
    soil: Deep enough for a taproot; middling fertility is plenty.
  es:
    name: Achicoria roja
    synonyms: [Radicchio, Endibia]
    care: Las hojas siguen verdes y sueltas hasta que las noches frías las enrojecen y cierran. Las raíces forzadas a oscuras dan brotes blancos en invierno.
    sowing: Siembra hacia pleno verano; antes suele florecer en vez de acogollar.
    soil: Hondo para su raíz pivotante; le sobra con fertilidad media.
  fr:
    name: Chicorée rouge
    synonyms: [Trévise, Endive, Chicon]
    care: Ses feuilles restent vertes et lâches jusqu'à ce que les nuits froides les rougissent et les ferment. Forcées dans le noir, les racines donnent des chicons en hiver.
    sowing: Semez vers le cœur de l'été ; plus tôt, elle fleurit au lieu de pommer.
    soil: Assez profond pour son pivot ; une fertilité moyenne suffit.
  de:
    name: Radicchio
    synonyms: [Zichorie, Chicorée]
    care: Die Blätter bleiben grün und locker, bis kalte Nächte sie röten und schließen. Im Dunkeln getriebene Wurzeln liefern bleiche Wintersprosse.
    sowing: Um den Hochsommer säen; frühere Sätze blühen meist, statt Köpfe zu bilden.
    soil: Tief genug für die Pfahlwurzel; mittlere Nährstoffe reichen.
  pt:
    name: Radicchio
    synonyms: [Almeirão, Endívia]
    care: As folhas ficam verdes e soltas até as noites frias as avermelharem e fecharem. Raízes forçadas no escuro dão brotos claros no inverno.
    sowing: Semeie em pleno verão; mais cedo, costuma florir em vez de fechar.
    soil: Fundo para a raiz pivotante; fertilidade média é suficiente.
  it:
    name: Radicchio
    synonyms: [Cicoria, Indivia belga]
    care: Le foglie restano verdi e aperte finché le notti fredde le arrossano e le chiudono. Le radici forzate al buio danno germogli chiari d'inverno.
    sowing: Semina in piena estate; prima tende a fiorire invece di fare il cespo.
    soil: Profondo per il fittone; una fertilità media basta.
  tr:
    name: Kırmızı hindiba
    synonyms: [Radikyo, Hindiba]
    care: Yapraklar soğuk geceler kızartıp kapatana dek yeşil ve gevşek kalır. Karanlıkta sürdürülen kökler kışın beyaz sürgün verir.
    sowing: Yaz ortasında ekin; daha erken ekilenler baş bağlamadan çiçeğe kalkar.
    soil: Kazık köke yetecek derinlikte, orta verimli toprak.
  ar:
    name: شيكوريا حمراء
    synonyms: [راديكيو, سريس]
    care: تبقى الأوراق خضراء مفتوحة حتى تحمّرها الليالي الباردة وتضمها. وتعطي جذورها المستنبتة في الظلام براعم بيضاء شتاءً.
    sowing: تُبذر نحو منتصف الصيف، فالمبكرة تزهر غالبًا بدل أن تلتف.
    soil: تربة عميقة تتسع لجذرها الوتدي، وتكفيها خصوبة متوسطة.
